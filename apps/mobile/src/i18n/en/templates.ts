// SCAFFOLD
export const templates = {};
