import type { ReactElement } from 'react';
import { makeStyles, spacing, useHasLargeText, type Tone } from '../theme';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  /** How the figure comes about, such as "2 workers × 3 days". */
  detail?: string;
  value: string;
  /** The last line: larger, under a rule. */
  total?: boolean;
  tone?: Tone;
  testID?: string;
}

/** Label left, figure right. A figure that has no room moves down whole instead of breaking. */
export function ReceiptLine({ label, detail, value, total, tone, testID }: Props): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Stack gap="none" testID={testID} style={total && styles.total}>
      <Row wrap gap="none" align="flex-start" justify="flex-end" style={styles.line}>
        <Text
          variant={total ? 'title' : 'body'}
          tone={tone}
          style={[styles.label, !hasLargeText && styles.besideFigure]}
        >
          {label}
        </Text>
        <Text variant={total ? 'title' : 'body'} tone={tone} tabular align="right">
          {value}
        </Text>
      </Row>
      {detail !== undefined && (
        <Text variant="small" quiet tabular>
          {detail}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  line: { columnGap: spacing.md },
  label: { flexGrow: 1 },
  besideFigure: { flexBasis: '40%' },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: theme.outline },
}));
