import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, spacing } from '../theme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

interface Props {
  rows?: number;
  /** For a grid: how many tiles a row has. */
  tiles?: number;
}

/** The outline of cards that are on their way. It keeps still, to spare a slow phone. */
export function Skeleton({ rows = 3, tiles }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  if (tiles) {
    return (
      <Stack accessible role="progressbar" aria-label={t('common.loading')}>
        <Card gap="xl">
          {Array.from({ length: rows }, (_row, row) => (
            <Row key={row}>
              {Array.from({ length: tiles }, (_tile, tile) => (
                <Stack key={tile} gap="sm" align="center" grow>
                  <View style={[styles.block, styles.tile]} />
                  <View style={[styles.block, styles.line]} />
                </Stack>
              ))}
            </Row>
          ))}
        </Card>
      </Stack>
    );
  }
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
