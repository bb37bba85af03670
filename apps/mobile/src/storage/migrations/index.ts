import { libraryMigration } from './0001-library';
import { searchMigration } from './0002-search';

/** Each migration is a list of statements. `user_version` counts the applied ones, so only append. */
export const MIGRATIONS: string[][] = [libraryMigration, searchMigration];
