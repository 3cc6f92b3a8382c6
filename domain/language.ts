import { z } from 'zod';

import { MAX_TEXT_LENGTH } from './limits';
import { nameSchema } from './schemas';

export const LANGUAGES = ['hi', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'hi';

export type LocalizedText = Record<Language, string>;

const textSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH);

export const localizedNameSchema = z.object({ hi: nameSchema, en: nameSchema });
export const localizedTextSchema = z.object({ hi: textSchema, en: textSchema });
