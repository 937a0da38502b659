import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WorkCalendar } from '#contract';
import { useFormat } from '../../utils/format';
import { monthOf } from '../../utils/format/months';
import { useT } from '../../utils/i18n';
import { makeStyles, spacing } from '../theme';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  month: string;
  calendar: WorkCalendar;
}

/** Says what the marks in a month mean, and names its closed dates. */
export function CalendarKey({ month, calendar }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const styles = useMarkStyles();
  const entries = calendar.closedDates
    .filter(({ from, to }) => monthOf(from) <= month && month <= monthOf(to))
    .map(({ from, to, name }): { mark: 'closed' | 'rest'; text: string } => ({
      mark: 'closed',
      text: t('pickers.closedKey', { dates: format.dateRange(from, to), name }),
    }));
  if (calendar.restDays.length > 0) entries.push({ mark: 'rest', text: t('pickers.restKey') });
  if (entries.length === 0) return null;
  return (
    <Stack gap="sm" padding="md">
      {entries.map(({ mark, text }, index) => (
        <Row key={index}>
          <View style={[styles.swatch, styles[mark]]} />
          <Text variant="small" quiet={mark === 'rest'} grow>
            {text}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

export const useMarkStyles = makeStyles(({ outline, tones }) => ({
  closed: { backgroundColor: tones.error.soft },
  rest: { borderWidth: 1, borderStyle: 'dashed', borderColor: outline },
  swatch: { width: 20, height: 20, borderRadius: spacing.xs },
}));
