import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { foldText, normTrades, ownWorkIds, workNormIds } from '#contract';

import { spacing } from '../../../components/theme';
import { Button, ChoiceRow, Dialog, SearchField, Text } from '../../../components/ui';
import { normOf, type Work } from '../../../store/plans/draftJobs';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { toggled } from '../../../utils/lists';

const allWork: Work[] = [
  ...workNormIds.map((normId) => ({ normId })),
  ...ownWorkIds.map((ownWorkId) => ({ ownWorkId })),
];

interface Props {
  onAdd: (picked: Work[]) => void;
  onDismiss: () => void;
}

export function WorkItemPicker({ onAdd, onDismiss }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<Work[]>([]);

  const words = foldText(search).split(' ');
  const groups = normTrades
    .map((trade) => {
      const title = t(`plan.normTrades.${trade}`);
      const found = allWork.filter((work) => {
        const norm = normOf(work);
        const searched = foldText(`${norm.name} ${norm.nameEn} ${title}`);
        return norm.trade === trade && words.every((word) => searched.includes(word));
      });
      return { title, found };
    })
    .filter(({ found }) => found.length > 0);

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
      {groups.map(({ title, found }) => (
        <View key={title} role="group" aria-label={title}>
          <Text variant="label" tone="trust" style={styles.words}>
            {title}
          </Text>
          {found.map((work) => (
            <ChoiceRow
              key={normOf(work).name}
              kind="checkbox"
              title={format.name(normOf(work))}
              subtitle={'ownWorkId' in work ? t('plan.ownFigure.mark') : undefined}
              checked={picked.includes(work)}
              onPress={() => setPicked(toggled(picked, work))}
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
