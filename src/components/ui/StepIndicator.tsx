import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../utils/i18n';
import { fullRadius, makeStyles, spacing, useHasLargeText } from '../theme';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  steps: readonly string[];
  /** Counted from zero. */
  current: number;
}

export function StepIndicator({ steps, current }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const position = t('common.step', { step: current + 1, steps: steps.length });
  const summary = `${position}: ${steps[current]}`;
  if (useHasLargeText())
    return (
      <Text variant="caption" bold tone="primary">
        {summary}
      </Text>
    );
  return (
    <Row accessible role="img" aria-label={summary} align="flex-start">
      {steps.map((step, index) => (
        <Stack key={step} gap="xs" grow>
          <View style={[styles.bar, index <= current && styles.reached]} />
          <Text
            variant="caption"
            quiet
            bold={index === current}
            tone={index === current ? 'primary' : undefined}
          >
            {`${index + 1}. ${step}`}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ hairline, tones }) => ({
  bar: { height: spacing.xs, borderRadius: fullRadius, backgroundColor: hairline },
  reached: { backgroundColor: tones.primary.main },
}));
