import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Space } from '../theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        padding && paddings[padding],
        align && { alignItems: align },
        justify && { justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

// In a browser an inline `gap` or `padding` would beat a caller's `columnGap` or `paddingTop`.
function sheetOf(property: 'gap' | 'padding'): Record<string, ViewStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(spacing).map(([name, size]) => [name, { [property]: size }])),
  );
}

const gaps = sheetOf('gap');
const paddings = sheetOf('padding');
const styles = StyleSheet.create({ grow: { flex: 1 } });
