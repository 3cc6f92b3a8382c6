const en = {};

const hi: typeof en = {};

export const attendance = { en, hi };
