const en = {};

const hi: typeof en = {};

export const recordExports = { en, hi };
