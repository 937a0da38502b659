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
  Stack,
  useToast,
} from '../../../../components/ui';
import { useImportPriceList, type PriceListFile } from '../../../../store/queries/catalogueAdmin';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { LineRow } from './LineRow';
import {
  choicesLeavingOut,
  groupLines,
  groups,
  isTicked,
  underHeadings,
  type Line,
  type PricedLine,
  type Ticks,
} from './lines';
import { Reading } from './Reading';

interface Props {
  file: PriceListFile['file'];
  preview: PriceListImport;
  ticks: Ticks;
  onTicksChange: (ticks: Ticks) => void;
  onChangeColumns: () => void;
  onBack: () => void;
}

export function PreviewStep({
  file,
  preview,
  ticks,
  onTicksChange,
  onChangeColumns,
  onBack,
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const navigation = useAppNavigation();
  const apply = useImportPriceList({ apply: true });
  const lines = useMemo(() => groupLines(preview), [preview]);
  const [group, setGroup] = useState(groups.find((name) => lines[name].length > 0) ?? 'new');
  const [isAsking, setIsAsking] = useState(false);

  const sheetName = useMemo(() => {
    const isOneSheet = preview.sheets.filter(({ isRead }) => isRead).length === 1;
    return (index: number): string => (isOneSheet ? '' : (preview.sheets[index]?.name ?? ''));
  }, [preview]);
  const shown = useMemo(
    (): Line[] =>
      group === 'new' || group === 'changed'
        ? underHeadings(lines[group], sheetName)
        : lines[group],
    [lines, group, sheetName],
  );
  const offered = [...lines.new, ...lines.changed];
  const ticked = offered.filter((row) => isTicked(row, ticks));
  const unticked = offered.filter((row) => !isTicked(row, ticks));

  function tick(rows: PricedLine[], value: boolean): void {
    onTicksChange(new Map([...ticks, ...rows.map(({ id }) => [id, value] as const)]));
  }

  function countsOf(rows: PriceListImport['rows']): Record<'added' | 'changed' | 'large', string> {
    return {
      added: format.quantity(rows.filter(({ change }) => change === 'new').length),
      changed: format.quantity(rows.filter(({ change }) => change === 'changed').length),
      large: format.quantity(rows.filter(({ isLargeMove }) => isLargeMove).length),
    };
  }

  function onSuccess({ rows }: PriceListImport): void {
    const written = rows.filter(({ change, isLeftOut }) => change !== 'same' && !isLeftOut);
    setIsAsking(false);
    // Nothing is left to write when an earlier try arrived and its answer did not.
    toast(
      written.length > 0
        ? t('catalogue.priceList.applied', countsOf(written))
        : t('catalogue.priceList.alreadyApplied'),
    );
    navigation.popTo('Tabs', { screen: 'Catalogue', params: { kind: 'materials' } });
  }

  return (
    <Screen
      title={t('catalogue.priceList.preview')}
      subtitle={file.name}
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
          disabledReason={ticked.length > 0 ? undefined : t('catalogue.priceList.nothingToApply')}
          onPress={() => setIsAsking(true)}
        />
      }
    >
      <PagedList
        key={group}
        divided
        query={{ data: shown, error: null, refetch: () => undefined }}
        header={
          <Stack gap="md">
            <Reading sheets={preview.sheets} onChange={onChangeColumns} />
            {group === 'unreadable' && shown.length > 0 && (
              <Notice message={t('catalogue.priceList.skipped')} />
            )}
          </Stack>
        }
        extraData={ticks}
        renderItem={({ item }) => (
          <LineRow line={item} sheetName={sheetName} ticks={ticks} onTick={tick} />
        )}
        empty={
          <EmptyState icon="check-all" tone="neutral" title={t('catalogue.priceList.noRows')} />
        }
      />
      <ConfirmDialog
        visible={isAsking}
        needsConnection
        title={t('catalogue.priceList.applyTitle')}
        message={t('catalogue.priceList.applyMessage', {
          ...countsOf(ticked),
          unticked: format.quantity(unticked.length),
          skipped: format.quantity(lines.unreadable.length),
        })}
        confirmLabel={t('catalogue.priceList.apply')}
        loading={apply.isPending}
        error={apply.error}
        onConfirm={() =>
          apply.mutate({ file, sheets: choicesLeavingOut(preview, unticked) }, { onSuccess })
        }
        onDismiss={() => setIsAsking(false)}
      />
    </Screen>
  );
}
