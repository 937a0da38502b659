import type { ReactElement } from 'react';
import { spacing, makeStyles, type Tone } from '../theme';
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
  return (
    <Row
      wrap
      gap="none"
      align="flex-start"
      justify="flex-end"
      testID={testID}
      style={[styles.line, total && styles.total]}
    >
      <Stack gap="none" style={styles.words}>
        <Text variant={total ? 'title' : 'body'} tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" quiet tabular>
            {detail}
          </Text>
        )}
      </Stack>
      <Text variant={total ? 'title' : 'body'} tone={tone} tabular align="right">
        {value}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  line: { columnGap: spacing.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: theme.outline },
}));
