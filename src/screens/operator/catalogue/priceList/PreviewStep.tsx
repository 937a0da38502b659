import { useMemo, useState, type ReactElement } from 'react';

import type { PriceListImport } from '#contract';

import {
  ActionBar,
  ConfirmDialog,
  EmptyState,
  FilterChips,
  Notice,
  PagedList,
  Screen,
  useToast,
} from '../../../../components/ui';
import { useApplyPriceList, type PriceListFile } from '../../../../store/queries/catalogueAdmin';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { LineRow, type Line } from './LineRow';

const groups = ['changed', 'new', 'unreadable', 'same'] as const;
type Group = (typeof groups)[number];

function groupLines({ rows, problems }: PriceListImport): Record<Group, Line[]> {
  const lines: Record<Group, Line[]> = { changed: [], new: [], unreadable: [], same: [] };
  for (const row of rows) lines[row.change].push({ ...row, id: String(row.line) });
  for (const problem of problems) lines.unreadable.push({ ...problem, id: String(problem.line) });
  return lines;
}

interface Props {
  source: PriceListFile;
  preview: PriceListImport;
  onBack: () => void;
}

export function PreviewStep({ source, preview, onBack }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const navigation = useAppNavigation();
  const apply = useApplyPriceList();
  const lines = useMemo(() => groupLines(preview), [preview]);
  const [group, setGroup] = useState(groups.find((name) => lines[name].length > 0) ?? 'new');
  const [isAsking, setIsAsking] = useState(false);

  function countsOf(
    grouped: Record<Group, Line[]>,
  ): Record<'added' | 'changed' | 'skipped', string> {
    return {
      added: format.quantity(grouped.new.length),
      changed: format.quantity(grouped.changed.length),
      skipped: format.quantity(grouped.unreadable.length),
    };
  }

  function onSuccess(result: PriceListImport): void {
    setIsAsking(false);
    toast(t('catalogue.priceList.applied', countsOf(groupLines(result))));
    navigation.popTo('Tabs', { screen: 'Catalogue', params: { kind: 'materials' } });
  }

  const hasChanges = lines.new.length + lines.changed.length > 0;
  const sheet = preview.sheet && t('catalogue.priceList.sheet', { sheet: preview.sheet });
  return (
    <Screen
      title={t('catalogue.priceList.preview')}
      subtitle={[source.file.name, sheet].filter(Boolean).join(' · ')}
      onBack={onBack}
      scroll={false}
      header={
        <FilterChips
          label={t('catalogue.priceList.rows')}
          options={groups.map((value) => ({
            value,
            label: t(`catalogue.priceList.group.${value}`),
            count: format.quantity(lines[value].length),
          }))}
          value={group}
          onChange={setGroup}
        />
      }
      footer={
        <ActionBar
          needsConnection
          label={t('catalogue.priceList.apply')}
          disabledReason={hasChanges ? undefined : t('catalogue.priceList.nothingToApply')}
          onPress={() => setIsAsking(true)}
        />
      }
    >
      <PagedList
        key={group}
        divided
        query={{ data: lines[group], error: null, refetch: () => undefined }}
        header={
          group === 'unreadable' && lines.unreadable.length > 0 ? (
            <Notice message={t('catalogue.priceList.skipped')} />
          ) : undefined
        }
        renderItem={({ item }) => <LineRow line={item} />}
        empty={
          <EmptyState icon="check-all" tone="neutral" title={t('catalogue.priceList.noRows')} />
        }
      />
      <ConfirmDialog
        visible={isAsking}
        needsConnection
        title={t('catalogue.priceList.applyTitle')}
        message={t('catalogue.priceList.applyMessage', countsOf(lines))}
        confirmLabel={t('catalogue.priceList.apply')}
        loading={apply.isPending}
        error={apply.error}
        onConfirm={() => apply.mutate(source, { onSuccess })}
        onDismiss={() => setIsAsking(false)}
      />
    </Screen>
  );
}
