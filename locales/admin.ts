const en = {};

const hi: typeof en = {};

export const admin = { en, hi };
