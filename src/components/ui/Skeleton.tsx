import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, spacing } from '../theme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

/** The outline of cards that are on their way. It keeps still, to spare a slow phone. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rows + 1) }}>
          <Row gap="md">
            <View style={[styles.block, styles.tile]} />
            <Stack gap="sm" grow>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.line]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  block: { borderRadius: radius, backgroundColor: tones.neutral.soft },
  tile: { width: 44, height: 44 },
  title: { width: '55%', height: spacing.lg },
  line: { width: '85%', height: spacing.md },
}));
