const en = {};

const hi: typeof en = {};

export const oversight = { en, hi };
