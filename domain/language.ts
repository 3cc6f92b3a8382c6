import { z } from 'zod';

export const LANGUAGES = ['hi', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'hi';

export type LocalizedText = Record<Language, string>;
