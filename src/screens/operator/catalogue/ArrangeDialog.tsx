import { useState, type ReactElement } from 'react';

import { tradeTone } from '../../../components/booking/tradeTone';
import {
  Card,
  FormDialog,
  IconButton,
  ListRow,
  QueryState,
  useToast,
} from '../../../components/ui';
import { useAllTrades, useArrangeTrades } from '../../../store/queries/catalogueAdmin';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { moved } from '../../../utils/lists';

export function ArrangeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const query = useAllTrades();
  const command = useArrangeTrades();
  const [arranged, setArranged] = useState<string[]>([]);
  // A trade that a colleague adds meanwhile joins the end.
  const ids = [...new Set([...arranged, ...(query.data ?? []).map(({ id }) => id)])];

  function onSuccess(): void {
    onClose();
    toast(t('common.saved'));
  }

  return (
    <FormDialog
      visible
      needsConnection
      title={t('catalogue.arrange.title')}
      message={t('catalogue.arrange.purpose')}
      dirty={arranged.length > 0}
      disabled={arranged.length === 0}
      loading={command.isPending}
      error={command.error}
      onSubmit={() => command.mutate(ids, { onSuccess })}
      onDismiss={onClose}
    >
      <QueryState query={query}>
        {(trades) => (
          <Card list>
            {ids
              .flatMap((id) => trades.filter((trade) => trade.id === id))
              .map((trade, index) => {
                const name = format.name(trade);
                return (
                  <ListRow
                    key={trade.id}
                    testID="arranged-trade"
                    icon={trade.icon}
                    tone={trade.active ? tradeTone[trade.icon] : 'neutral'}
                    title={name}
                    subtitle={trade.active ? undefined : t('catalogue.inactive')}
                    actions={
                      <>
                        <IconButton
                          icon="arrow-up"
                          label={t('catalogue.arrange.up', { name })}
                          disabled={index === 0}
                          onPress={() => setArranged(moved(ids, index, -1))}
                        />
                        <IconButton
                          icon="arrow-down"
                          label={t('catalogue.arrange.down', { name })}
                          disabled={index === ids.length - 1}
                          onPress={() => setArranged(moved(ids, index, 1))}
                        />
                      </>
                    }
                  />
                );
              })}
          </Card>
        )}
      </QueryState>
    </FormDialog>
  );
}
