const en = {};

const hi: typeof en = {};

export const profile = { en, hi };
