import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import { localDay } from '../../utils/format';
import { useLanguage, useT } from '../../utils/i18n';
import { useTheme } from '../theme';
import type { DatePickerProps } from './types';

/** The picker deals in instants. They are made and read by the phone's clock, so no day shifts. */
export function DatePicker({
  title,
  initial,
  min,
  max,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { dark, tones } = useTheme();
  return (
    <NativeDatePicker
      modal
      open
      mode="date"
      title={title}
      locale={language === 'id' ? 'id-ID' : 'en-GB'}
      theme={dark ? 'dark' : 'light'}
      buttonColor={tones.primary.main}
      dividerColor={tones.primary.main}
      confirmText={t('common.choose')}
      cancelText={t('common.cancel')}
      date={new Date(`${initial}T12:00:00`)}
      minimumDate={min ? new Date(`${min}T00:00:00`) : undefined}
      maximumDate={max ? new Date(`${max}T23:59:59`) : undefined}
      onConfirm={(instant) => onPick(localDay(instant.getTime()))}
      onCancel={onDismiss}
    />
  );
}
