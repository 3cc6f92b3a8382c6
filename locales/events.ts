const en = {};

const hi: typeof en = {};

export const events = { en, hi };
