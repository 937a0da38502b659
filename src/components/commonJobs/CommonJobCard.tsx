import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CommonJob } from '#contract';

import { useFormat } from '../../utils/format';
import { radius, spacing, typography, useTheme } from '../theme';
import { Stack, Text, Touchable } from '../ui';
import { JobDrawing } from './JobDrawing';

const cardPictureHeight = 76;

/** A common job in a grid: its picture, name and whole price. */
export function CommonJobCard({
  job,
  onPress,
}: {
  job: CommonJob;
  onPress: () => void;
}): ReactElement {
  const format = useFormat();
  const name = format.name(job);
  const price = format.rupiah(job.totalIdr);
  return (
    <Touchable aria-label={`${name}, ${price}`} onPress={onPress} style={styles.card}>
      <JobDrawing picture={job.picture} height={cardPictureHeight} />
      <Stack gap="none">
        <Text variant="label">{name}</Text>
        <Text variant="small" quiet tabular>
          {price}
        </Text>
      </Stack>
    </Touchable>
  );
}

/** Holds a card's place while it loads. */
export function CommonJobOutline(): ReactElement {
  const block = { borderRadius: radius, backgroundColor: useTheme().tones.neutral.soft };
  return (
    <View style={styles.card}>
      <View style={[block, { height: cardPictureHeight }]} />
      <Stack gap="sm" justify="center" style={styles.words}>
        <View style={[block, styles.name]} />
        <View style={[block, styles.price]} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.xs, borderRadius: radius },
  words: { height: 2 * typography.label.lineHeight },
  name: { width: '85%', height: spacing.md },
  price: { width: '60%', height: spacing.md },
});
