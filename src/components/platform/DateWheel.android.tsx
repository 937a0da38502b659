import { useState, type ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import { localDay } from '../../utils/format';
import { useLanguage, useT } from '../../utils/i18n';
import { useTheme } from '../theme';
import { Button } from '../ui/Button';
import type { DateWheelProps } from './types';

/**
 * A short way to a date that is months off. The wheel deals in instants, which are made and read
 * by the phone's clock, so no day shifts.
 */
export function DateWheel({ title, initial, min, max, onPick }: DateWheelProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { dark, tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={t('pickers.goToDate')} onPress={() => setIsOpen(true)} />
      {isOpen && (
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
          onConfirm={(instant) => {
            setIsOpen(false);
            onPick(localDay(instant.getTime()));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
