import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { limits, type SwitchableKind } from '#contract';

import { makeStyles, spacing } from '../../../components/theme';
import { Button, ErrorNotice, Notice, Row, Stack, Text, useToast } from '../../../components/ui';
import { useSwitchEntries } from '../../../store/queries/catalogueAdmin';
import { useErrorText, useT } from '../../../utils/i18n';

interface Props {
  kind: SwitchableKind;
  selected: { id: string; name: string; active: boolean }[];
  onSelect: (ids: string[]) => void;
}

/** Switches the selected rows on or off. Those that are refused stay selected, each with its reason. */
export function SelectionBar({ kind, selected, onSelect }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const toast = useToast();
  const errorText = useErrorText();
  const command = useSwitchEntries();
  const ids = selected.map(({ id }) => id);
  const isTooMany = ids.length > limits.switchedEntries;
  const refused = selected.flatMap(({ id, name }) => {
    const refusal = command.data?.refused.find((each) => each.id === id);
    return refusal ? [{ name, reason: errorText(refusal) }] : [];
  });
  const reasons = [...new Set(refused.map(({ reason }) => reason))].map((reason) => {
    const names = refused.filter((each) => each.reason === reason).map(({ name }) => name);
    return `${names.join(', ')}: ${reason}`;
  });

  const asked = command.error?.isOutage ? command.variables : undefined;
  const hasArrived = asked?.ids.every((id) =>
    selected.some((row) => row.id === id && row.active === asked.active),
  );

  function switchTo(active: boolean): void {
    command.mutate(
      { kind, ids, active },
      {
        onSuccess(outcome) {
          const count = ids.length;
          if (outcome.refused.length === 0)
            toast(t(active ? 'table.switchedOn' : 'table.switchedOff', { count }));
          onSelect(outcome.refused.map(({ id }) => id));
        },
      },
    );
  }

  return (
    <Stack gap="sm" testID="selection" style={styles.bar}>
      {hasArrived ? (
        <Notice tone="success" message={t('table.arrived')} />
      ) : (
        <ErrorNotice error={command.error} />
      )}
      {reasons.length > 0 && (
        <ScrollView tabIndex={0} style={styles.reasons}>
          <Notice
            tone="error"
            title={t('table.refused', { count: refused.length })}
            message={reasons.join('\n')}
          />
        </ScrollView>
      )}
      <Row wrap>
        <Text variant="subtitle" role="status">
          {t('table.selected', { count: ids.length })}
        </Text>
        {[true, false].map((active) => (
          <Button
            key={String(active)}
            compact
            needsConnection
            variant="tonal"
            icon={active ? 'play-circle-outline' : 'pause-circle-outline'}
            label={t(active ? 'table.switchOn' : 'table.switchOff')}
            disabled={isTooMany || (command.isPending && command.variables.active !== active)}
            loading={command.isPending && command.variables.active === active}
            onPress={() => switchTo(active)}
          />
        ))}
        <Button compact variant="text" label={t('table.clear')} onPress={() => onSelect([])} />
        {isTooMany && <Text quiet>{t('table.tooMany', { limit: limits.switchedEntries })}</Text>}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ hairline, surface }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: hairline,
    backgroundColor: surface,
  },
  reasons: { maxHeight: 160 },
}));
