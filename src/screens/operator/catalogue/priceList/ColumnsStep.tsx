import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import type { PriceListSheet, SheetChoice } from '#contract';

import { ActionBar, Card, Notice, Screen, SwitchRow } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { SheetFields } from './SheetFields';
import { choicesOf, hasItsColumns } from './sheets';

interface Props {
  fileName: string;
  found: PriceListSheet[];
  refusal: ReactNode;
  loading: boolean;
  onChosen: (sheets: SheetChoice[]) => void;
  onBack: () => void;
}

export function ColumnsStep({
  fileName,
  found,
  refusal,
  loading,
  onChosen,
  onBack,
}: Props): ReactElement {
  const t = useT();
  const [sheets, setSheets] = useState(found);
  const read = sheets.filter(({ isRead }) => isRead);
  const wasUnclear = found.some((sheet) => sheet.isRead && !hasItsColumns(sheet));

  function change(changed: PriceListSheet): void {
    setSheets(sheets.map((sheet) => (sheet.index === changed.index ? changed : sheet)));
  }

  function whatIsMissing(): string | undefined {
    if (read.length === 0) return t('catalogue.priceList.oneSheet');
    const open = read.find((sheet) => !hasItsColumns(sheet));
    if (!open) return undefined;
    const advice = t('catalogue.priceList.threeColumns');
    if (sheets.length === 1) return advice;
    return `${t('catalogue.priceList.sheet', { sheet: open.name })}: ${advice}`;
  }

  function noteOn({ columns, isHidden }: PriceListSheet): string | undefined {
    if (columns.length === 0) return t('catalogue.priceList.noPrices');
    return isHidden ? t('catalogue.priceList.hidden') : undefined;
  }

  return (
    <Screen
      title={t('catalogue.priceList.columnsTitle')}
      subtitle={fileName}
      onBack={onBack}
      footer={
        <ActionBar
          needsConnection
          label={t('catalogue.priceList.preview')}
          loading={loading}
          disabledReason={whatIsMissing()}
          onPress={() => onChosen(choicesOf(sheets))}
        />
      }
    >
      {refusal || (wasUnclear && <Notice message={t('catalogue.priceList.columnsUnclear')} />)}
      {sheets.map((sheet) => (
        <Fragment key={sheet.index}>
          {sheets.length > 1 && (
            <Card list>
              <SwitchRow
                icon="file-table-outline"
                title={t('catalogue.priceList.sheet', { sheet: sheet.name })}
                subtitle={noteOn(sheet)}
                disabled={sheet.columns.length === 0}
                value={sheet.isRead}
                onChange={(isRead) => change({ ...sheet, isRead })}
              />
            </Card>
          )}
          {sheet.isRead && (
            <SheetFields sheet={sheet} onChange={(layout) => change({ ...sheet, layout })} />
          )}
        </Fragment>
      ))}
    </Screen>
  );
}
