const usualFontSize = 16;

/** A browser's text size setting passes over sizes in pixels, so the theme has to apply it. */
export const appliedTextScale: number = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / usualFontSize,
);
