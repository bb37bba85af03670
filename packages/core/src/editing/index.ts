export {}; // SCAFFOLD
