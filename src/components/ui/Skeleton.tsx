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
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {tiles ? (
        <Grid rows={rows} tiles={tiles} />
      ) : (
        Array.from({ length: rows }, (_, index) => (
          <ListCard key={index} opacity={1 - index / (rows + 1)} />
        ))
      )}
    </Stack>
  );
}

function ListCard({ opacity }: { opacity: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={{ opacity }}>
      <Row gap="md">
        <View style={[styles.block, styles.tile]} />
        <Stack gap="sm" grow>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.line]} />
        </Stack>
      </Row>
    </Card>
  );
}

function Grid({ rows, tiles }: Required<Props>): ReactElement {
  const styles = useStyles();
  return (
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
  );
}

const useStyles = makeStyles(({ tones }) => ({
  block: { borderRadius: radius, backgroundColor: tones.neutral.soft },
  tile: { width: 44, height: 44 },
  title: { width: '55%', height: spacing.lg },
  line: { width: '85%', height: spacing.md },
}));
