const en = {};

const hi: typeof en = {};

export const voice = { en, hi };
