export const MAX_COMPLAINT_PHOTO_COUNT = 3;
export const MAX_NOTE_LENGTH = 300;
export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 2000;

export const MAX_PHOTO_EDGE_PX = 1280;
export const MAX_PHOTO_BYTES = 500_000;
export const THUMBNAIL_EDGE_PX = 320;

export const MAX_VOICE_NOTE_SECONDS = 30;
export const MAX_VOICE_NOTE_BYTES = 150_000;

export const MAX_IMPORT_BYTES = 10_000_000;
export const MAX_IMPORT_ROW_COUNT = 100_000;

export const MAX_EXPORT_DAY_COUNT = 366;
export const MAX_EXPORT_ROW_COUNT = 100_000;

/** Requests allowed per user and calendar date. */
export const DAILY_LIMITS = {
  complaints: 30,
  feedback: 10,
  citizenUploads: 150,
  officialUploads: 1000,
  scans: 200,
} as const;
export type DailyLimitName = keyof typeof DAILY_LIMITS;
