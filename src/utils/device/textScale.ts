/** A phone enlarges text by itself, and reports by how much as the window's `fontScale`. */
export const appliedTextScale: number = 1;
