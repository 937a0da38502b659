import { darkPalette, lightPalette } from './palette';

function luminance(hex: string) {
  const channel = (start: number) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(first: string, second: string) {
  const both = [luminance(first), luminance(second)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, { ground, surface, ink, quietInk, outline, tones }) => {
  test.each(Object.entries(tones))('keeps text readable in the %s tone', (_tone, tone) => {
    for (const background of [ground, surface, tone.soft]) {
      for (const text of [ink, quietInk, tone.main, tone.onSoft]) {
        expect(contrast(text, background)).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(contrast(tone.onMain, tone.main)).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps the edges of controls visible', () => {
    expect(contrast(outline, ground)).toBeGreaterThanOrEqual(3);
    expect(contrast(outline, surface)).toBeGreaterThanOrEqual(3);
  });
});
