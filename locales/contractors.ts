const en = {};

const hi: typeof en = {};

export const contractors = { en, hi };
