// Stands for the style sheet, which only Metro compiles.
export {};
