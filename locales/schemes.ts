const en = {};

const hi: typeof en = {};

export const schemes = { en, hi };
