import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { foldText, normTrades, workNormIds, workNorms, type WorkNormId } from '#contract';

import { spacing } from '../../../components/theme';
import { Button, ChoiceRow, Dialog, SearchField, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  onAdd: (normIds: WorkNormId[]) => void;
  onDismiss: () => void;
}

export function WorkItemPicker({ onAdd, onDismiss }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<WorkNormId[]>([]);

  const words = foldText(search).split(' ');
  const groups = normTrades
    .map((trade) => {
      const title = t(`plan.normTrades.${trade}`);
      const normIds = workNormIds.filter((id) => {
        const norm = workNorms[id];
        const searched = foldText(`${norm.name} ${norm.nameEn} ${title}`);
        return norm.trade === trade && words.every((word) => searched.includes(word));
      });
      return { title, normIds };
    })
    .filter(({ normIds }) => normIds.length > 0);

  function toggle(id: WorkNormId): void {
    setPicked(picked.includes(id) ? picked.filter((one) => one !== id) : [...picked, id]);
  }

  function add(): void {
    onDismiss();
    onAdd(picked);
  }

  return (
    <Dialog
      visible
      flush
      title={t('plan.workItems.add')}
      onDismiss={onDismiss}
      header={
        <SearchField label={t('plan.workItems.search')} value={search} onChangeText={setSearch} />
      }
      footer={
        <Button
          label={
            picked.length > 0
              ? t('plan.workItems.addPicked', { count: picked.length })
              : t('common.add')
          }
          disabled={picked.length === 0}
          onPress={add}
        />
      }
    >
      {groups.map(({ title, normIds }) => (
        <View key={title} role="group" aria-label={title}>
          <Text variant="label" tone="trust" style={styles.words}>
            {title}
          </Text>
          {normIds.map((id) => (
            <ChoiceRow
              key={id}
              kind="checkbox"
              title={format.name(workNorms[id])}
              checked={picked.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </View>
      ))}
      {groups.length === 0 && (
        <Text quiet align="center" style={styles.words}>
          {t('common.noMatches')}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
