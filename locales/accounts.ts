const en = {};

const hi: typeof en = {};

export const accounts = { en, hi };
