import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { addDays, type CalendarDate } from '#contract';

import { Chip, FormDialog, Row, SegmentedControl, useToast } from '../../../components/ui';
import { exportFormats, useExport, type ExportFormat } from '../../../store/queries/exports';
import { localDay } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { PeriodFields, type Period } from '../PeriodFields';

function monthUpTo(to: CalendarDate): Period {
  return { from: `${to.slice(0, 7)}-01`, to };
}

export function ExportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const toast = useToast();
  const command = useExport('bookings');
  const [thisMonth] = useState(() => monthUpTo(localDay(Date.now())));
  const presets = { thisMonth, lastMonth: monthUpTo(addDays(thisMonth.from, -1)) };
  const [{ from, to }, setRange] = useState(thisMonth);
  const [format, setFormat] = useState<ExportFormat>('xlsx');

  function onSuccess(outcome: 'saved' | 'cancelled'): void {
    if (outcome === 'cancelled') return;
    onClose();
    toast(t('business.export.saved'));
  }

  return (
    <FormDialog
      visible={useIsFocused()}
      needsConnection
      title={t('business.export.title')}
      message={t('business.export.message')}
      submitLabel={t('business.export.submit')}
      loading={command.isPending}
      error={command.error}
      onSubmit={() => command.mutate({ format, from, to }, { onSuccess })}
      onDismiss={onClose}
    >
      <Row wrap role="radiogroup" aria-label={t('business.export.period')}>
        {(['thisMonth', 'lastMonth'] as const).map((name) => (
          <Chip
            key={name}
            label={t(`business.export.${name}`)}
            selected={presets[name].from === from && presets[name].to === to}
            onPress={() => setRange(presets[name])}
          />
        ))}
      </Row>
      <PeriodFields value={{ from, to }} onChange={setRange} />
      <SegmentedControl
        label={t('business.export.format')}
        options={exportFormats.map((value) => ({ value, label: t(`business.export.as.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
    </FormDialog>
  );
}
