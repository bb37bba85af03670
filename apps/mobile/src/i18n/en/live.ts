// SCAFFOLD
export const live = {};
