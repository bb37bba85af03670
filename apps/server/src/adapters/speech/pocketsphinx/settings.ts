// SCAFFOLD
import { z } from 'zod';

export const pocketSphinxSettingsSchema = z.object({});
export type PocketSphinxSettings = object;
