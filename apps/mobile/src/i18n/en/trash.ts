// SCAFFOLD
export const trash = {};
