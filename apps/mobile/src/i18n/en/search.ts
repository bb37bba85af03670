// SCAFFOLD
export const search = {};
