// SCAFFOLD
export const searchMigration: string[] = [];
