// SCAFFOLD
export const review = {};
export const reviewErrors = {};
