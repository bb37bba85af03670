// SCAFFOLD
export const exporting = {};
