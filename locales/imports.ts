const en = {};

const hi: typeof en = {};

export const imports = { en, hi };
