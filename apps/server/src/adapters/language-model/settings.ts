// SCAFFOLD
import { z } from 'zod';

export const languageModelSettingsSchema = z.object({});
export type LanguageModelSettings = object;
