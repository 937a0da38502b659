import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { confinedTextScale, makeStyles, typography, type TextVariant, type Tone } from '../theme';

interface Props extends Pick<
  TextProps,
  'numberOfLines' | 'selectable' | 'role' | 'testID' | 'id' | 'aria-label'
> {
  children: ReactNode;
  /** A heading's rank, in a browser. */
  'aria-level'?: number;
  variant?: TextVariant;
  tone?: Tone;
  /** Secondary text. */
  quiet?: boolean;
  bold?: boolean;
  /** Digits of equal width, for money and counts. */
  tabular?: boolean;
  align?: 'center' | 'right';
  /** Takes the free space of a row. */
  grow?: boolean;
  style?: StyleProp<TextStyle>;
}

export function Text({
  variant = 'body',
  tone,
  quiet,
  bold,
  tabular,
  align,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  return (
    <PaperText
      {...rest}
      maxFontSizeMultiplier={variant === 'confined' ? confinedTextScale : undefined}
      style={[
        styles.text,
        variants[variant],
        inks[tone ?? (quiet ? 'quiet' : 'plain')],
        bold && styles.bold,
        tabular && styles.tabular,
        grow && styles.grow,
        align && styles[align],
        style,
      ]}
    />
  );
}

const useInks = makeStyles(({ ink, quietInk, tones }): Record<string, TextStyle> => ({
  ...Object.fromEntries(Object.entries(tones).map(([name, { main }]) => [name, { color: main }])),
  plain: { color: ink },
  quiet: { color: quietInk },
}));

const variants = StyleSheet.create({ ...typography });

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
