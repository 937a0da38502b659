import type { ReactElement } from 'react';

import type { PriceListSheet } from '#contract';

import { Button, Card, Row, Stack, Text } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { columnName } from './sheets';

interface Props {
  sheets: PriceListSheet[];
  onChange: () => void;
}

/** Names the sheets and columns behind a preview, so that a wrong guess is seen. */
export function Reading({ sheets, onChange }: Props): ReactElement {
  const t = useT();
  const unread = sheets
    .filter(({ isRead }) => !isRead)
    .map(({ name, isHidden }) =>
      isHidden ? t('catalogue.priceList.reading.hidden', { sheet: name }) : name,
    );

  function columnsOf(sheet: PriceListSheet): string {
    const { nameColumn, detailColumns, unitColumn, priceColumn, categoryColumn, priceScale } =
      sheet.layout;
    const named = (...columns: (number | null | undefined)[]): string =>
      columns
        .flatMap((index) => (typeof index === 'number' ? `“${columnName(t, sheet, index)}”` : []))
        .join(' + ');
    const scale = t(`catalogue.priceList.scale.times${priceScale}`).toLowerCase();
    const uses = [
      ['name', named(nameColumn, ...detailColumns)],
      ['unit', named(unitColumn)],
      ['price', named(priceColumn) + (priceScale === 1 ? '' : `, ${scale}`)],
      ['category', named(categoryColumn)],
    ] as const;
    return uses
      .filter(([, columns]) => columns)
      .map(([use, columns]) => `${t(`catalogue.priceList.reading.${use}`)}:\u00A0${columns}`)
      .join(' · ');
  }

  return (
    <Card>
      <Stack gap="sm" testID="price-list-reading">
        <Row wrap>
          <Text variant="subtitle" grow>
            {t('catalogue.priceList.reading.title')}
          </Text>
          <Button
            compact
            variant="outlined"
            label={t('catalogue.priceList.reading.change')}
            onPress={onChange}
          />
        </Row>
        {sheets
          .filter(({ isRead }) => isRead)
          .map((sheet) => (
            <Stack key={sheet.index} gap="none">
              {sheet.name !== '' && (
                <Text variant="label">{t('catalogue.priceList.sheet', { sheet: sheet.name })}</Text>
              )}
              <Text variant="small" quiet>
                {columnsOf(sheet)}
              </Text>
            </Stack>
          ))}
        {unread.length > 0 && (
          <Text variant="small" tone="warning">
            {t('catalogue.priceList.reading.unread', { sheets: unread.join(', ') })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
