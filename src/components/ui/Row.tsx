import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface Props extends StackProps {
  /** Moves what does not fit to the next line. */
  wrap?: boolean;
}

/** Children from left to right. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props): ReactElement {
  return (
    <Stack {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
