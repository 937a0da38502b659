import { useState, type ReactElement } from 'react';

import { limits, type UnclearColumns } from '#contract';

import { ActionBar, EmptyState, Notice, Screen, Skeleton, Text } from '../../../../components/ui';
import { usePreviewPriceList, type PriceListFile } from '../../../../store/queries/catalogueAdmin';
import { pickSpreadsheet } from '../../../../utils/device/files';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { megabyteLimit, Refusal } from './Refusal';

/** Pick a file, choose its columns if they are unclear, preview, apply. */
export function PriceListScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const preview = usePreviewPriceList();
  const [unclear, setUnclear] = useState<(UnclearColumns & PriceListFile) | null>(null);
  const [pickFailed, setPickFailed] = useState(false);
  const { variables: source, error } = preview;

  function read(next: PriceListFile): void {
    preview.mutate(next, {
      onError({ code, details }) {
        if (code === 'COLUMNS_UNCLEAR') setUnclear({ ...next, ...(details as UnclearColumns) });
      },
    });
  }

  async function pick(): Promise<void> {
    setPickFailed(false);
    const file = await pickSpreadsheet().catch(() => setPickFailed(true));
    if (file) read({ file });
  }

  function startOver(): void {
    setUnclear(null);
    preview.reset();
  }

  if (source && preview.data) {
    const onBack = unclear ? preview.reset : startOver;
    return <PreviewStep source={source} preview={preview.data} onBack={onBack} />;
  }

  const refusal = error && error.code !== 'COLUMNS_UNCLEAR' && (
    <Refusal error={error} onRetry={() => source && read(source)} />
  );
  if (unclear) {
    return (
      <ColumnsStep
        fileName={unclear.file.name}
        unclear={unclear}
        refusal={refusal}
        loading={preview.isPending}
        onChosen={(columns) => {
          setUnclear({ ...unclear, found: columns });
          read({ file: unclear.file, columns });
        }}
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
          loading={preview.isPending}
          onPress={() => void pick()}
        />
      }
    >
      {refusal}
      {pickFailed && <Notice tone="error" message={t('catalogue.priceList.pickFailed')} />}
      {preview.isPending ? (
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
