// SCAFFOLD
import { z } from 'zod';

export const identitySettingsSchema = z.object({});
export type IdentitySettings = object;
