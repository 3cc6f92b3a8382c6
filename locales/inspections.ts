const en = {};

const hi: typeof en = {};

export const inspections = { en, hi };
