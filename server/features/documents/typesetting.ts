import type { ContentText, Style } from 'pdfmake/interfaces';

export const colours = {
  ink: '#2A1F1A',
  quiet: '#6A5A52',
  hairline: '#E0D4C9',
  ground: '#FBF6F0',
  clay: '#B0431F',
  teal: '#0B5F5B',
  red: '#B3202C',
};

export const quiet: Style = { color: colours.quiet, fontSize: 8 };
export const caption: Style = { ...quiet, bold: true, fontSize: 7.5, characterSpacing: 0.4 };

const pictographs = /((?:(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}]\u200D?)+)/u;
// Skin tones, keycaps and presentation marks have no shape in one colour.
const shapeless = /[\p{Emoji_Modifier}\p{Variation_Selector}\p{Me}\u{E0020}-\u{E007F}]/gu;

/** Anyone's words as plain runs of text, with emoji in the font that has them. */
export function written(words: string, style: Style = {}): ContentText {
  const runs = words.replace(shapeless, '').split(pictographs);
  return {
    ...style,
    text: runs.flatMap((text, index) =>
      text ? [index % 2 === 1 ? { text, font: 'Emoji' } : { text }] : [],
    ),
  };
}
