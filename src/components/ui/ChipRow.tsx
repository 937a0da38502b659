import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance, type ViewProps } from 'react-native';
import { spacing, useIsWide } from '../theme';
import { Row } from './Row';

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  ref?: Ref<ScrollViewInstance>;
}

/** Scrolls to the screen's edges on a phone, and wraps at a desk, where a mouse cannot swipe. */
export function ChipRow({ ref, ...chips }: Props): ReactElement {
  if (useIsWide()) return <Row wrap {...chips} />;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row {...chips} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
