const en = {};

const hi: typeof en = {};

export const reports = { en, hi };
