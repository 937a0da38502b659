import type { ReactElement } from 'react';

import type { PriceListImport } from '#contract';

import { useHasLargeText } from '../../../../components/theme';
import { ListRow, Stack, Text } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';

export type Line = (PriceListImport['rows'] | PriceListImport['problems'])[number] & { id: string };

/** One row of the file: its price, or why it could not be read. */
export function LineRow({ line }: { line: Line }): ReactElement {
  const t = useT();
  const format = useFormat();
  const isStacked = useHasLargeText();
  const where = t('catalogue.priceList.line', { line: line.line });

  if ('code' in line) {
    return (
      <ListRow
        testID="price-list-row"
        title={line.name || where}
        subtitle={[line.name && where, line.price && `“${line.price}”`].filter(Boolean).join(' · ')}
      >
        <Text variant="small" tone="error">
          {t(`catalogue.priceList.problem.${line.code}`)}
        </Text>
      </ListRow>
    );
  }

  const before = line.change === 'changed' ? line.previousPriceIdr : null;
  const prices = (
    <Stack gap="none" align={isStacked ? 'flex-start' : 'flex-end'}>
      <Text variant="label" tabular>
        {format.rupiah(line.priceIdr)}
      </Text>
      {before !== null && (
        <Text variant="caption" quiet tabular>
          {t('catalogue.priceList.was', { price: format.rupiah(before) })}
        </Text>
      )}
    </Stack>
  );
  return (
    <ListRow
      testID="price-list-row"
      title={line.name}
      subtitle={`${t('catalogue.materials.per', { unit: line.unit })} · ${where}`}
      trailing={!isStacked && prices}
    >
      {isStacked && prices}
    </ListRow>
  );
}
