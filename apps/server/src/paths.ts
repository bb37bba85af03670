import { fileURLToPath } from 'node:url';

/** Resolves from both `src/` and `dist/`. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
