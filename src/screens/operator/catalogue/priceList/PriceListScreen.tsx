import { useState, type ReactElement } from 'react';

import { limits, type PriceListImport, type PriceListSheet, type UnclearColumns } from '#contract';

import { ActionBar, EmptyState, Notice, Screen, Skeleton, Text } from '../../../../components/ui';
import { useImportPriceList, type PriceListFile } from '../../../../store/queries/catalogueAdmin';
import { pickSpreadsheet } from '../../../../utils/device/files';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { ColumnsStep } from './ColumnsStep';
import type { Ticks } from './lines';
import { PreviewStep } from './PreviewStep';
import { megabyteLimit, Refusal } from './Refusal';

/** Pick a file, choose its columns if they are unclear, preview, apply. */
export function PriceListScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const reading = useImportPriceList({ apply: false });
  const [preview, setPreview] = useState<PriceListImport>();
  const [choosing, setChoosing] = useState<PriceListSheet[]>();
  const [ticks, setTicks] = useState<Ticks>(new Map());
  const [pickFailed, setPickFailed] = useState(false);
  const { variables: source, error } = reading;

  function read(next: PriceListFile): void {
    reading.mutate(next, {
      onSuccess(result) {
        setPreview(result);
        setChoosing(undefined);
      },
      onError({ code, details }) {
        if (code === 'COLUMNS_UNCLEAR') setChoosing((details as UnclearColumns).sheets);
      },
    });
  }

  async function pick(): Promise<void> {
    setPickFailed(false);
    const file = await pickSpreadsheet().catch(() => setPickFailed(true));
    if (file) read({ file, sheets: [] });
  }

  function startOver(): void {
    setPreview(undefined);
    setChoosing(undefined);
    setTicks(new Map());
    reading.reset();
  }

  const refusal = error && error.code !== 'COLUMNS_UNCLEAR' && (
    <Refusal error={error} onRetry={() => source && read(source)} />
  );
  if (source && choosing) {
    return (
      <ColumnsStep
        fileName={source.file.name}
        found={choosing}
        refusal={refusal}
        loading={reading.isPending}
        onChosen={(sheets) => read({ ...source, sheets })}
        onBack={preview ? () => setChoosing(undefined) : startOver}
      />
    );
  }
  if (source && preview) {
    return (
      <PreviewStep
        file={source.file}
        preview={preview}
        ticks={ticks}
        onTicksChange={setTicks}
        onChangeColumns={() => setChoosing(preview.sheets)}
        onBack={startOver}
      />
    );
  }

  return (
    <Screen
      title={t('catalogue.priceList.title')}
      subtitle={source?.file.name}
      onBack={navigation.goBack}
      footer={
        <ActionBar
          needsConnection
          icon="file-upload-outline"
          label={t('catalogue.priceList.pick')}
          loading={reading.isPending}
          onPress={() => void pick()}
        />
      }
    >
      {refusal}
      {pickFailed && <Notice tone="error" message={t('catalogue.priceList.pickFailed')} />}
      {reading.isPending ? (
        <Skeleton rows={5} />
      ) : (
        <>
          {!refusal && (
            <EmptyState
              icon="file-table-outline"
              title={t('catalogue.priceList.introTitle')}
              message={t('catalogue.priceList.intro')}
            />
          )}
          <Text variant="small" quiet align="center">
            {t('catalogue.priceList.limits', {
              megabytes: megabyteLimit,
              rows: format.quantity(limits.priceListRows),
            })}
          </Text>
        </>
      )}
    </Screen>
  );
}
