import { useState, type ReactElement } from 'react';

import { isMapAvailable, PinMap } from '../../../components/platform/PinMap';
import { Button, Field, Notice, Stack } from '../../../components/ui';
import { useOrderKind } from '../../../store/draft/useDraft';
import { currentPosition, type PositionResult } from '../../../utils/device/location';
import { useT } from '../../../utils/i18n';
import type { Pin } from './usePin';

interface Props {
  pin: Pin;
  cityName: string;
}

export function PinField({ pin, cityName }: Props): ReactElement {
  const t = useT();
  // Where an operator is says nothing about where her caller lives.
  const canLocate = useOrderKind() === 'own';
  const [lookup, setLookup] = useState<'searching' | PositionResult['status']>();

  async function locate(): Promise<void> {
    setLookup('searching');
    const result = await currentPosition();
    setLookup(result.status);
    if (result.status === 'found') pin.place(result.position);
    if (result.status === 'approximate') pin.lookNear(result.position);
  }

  return (
    <Stack gap="lg">
      {canLocate && (
        <Button
          variant="tonal"
          icon="crosshairs-gps"
          label={t('address.locate')}
          loading={lookup === 'searching'}
          onPress={() => void locate()}
        />
      )}
      {lookup === 'found' && pin.isPlaced && !isMapAvailable && (
        <Notice tone="success" message={t('address.located')} />
      )}
      {(lookup === 'denied' || lookup === 'unavailable' || lookup === 'approximate') && (
        <Notice
          title={t(`address.location.${lookup}`)}
          message={t(isMapAvailable ? 'address.placeByHand' : 'address.describeInstead')}
        />
      )}
      {isMapAvailable && (
        <Field
          label={t('address.pin')}
          hint={t(pin.isPlaced ? 'address.pinPlaced' : 'address.pinHint')}
        >
          <PinMap centre={pin.position} onMove={pin.place} />
        </Field>
      )}
      {pin.isFarFromCity && (
        <Notice
          tone="warning"
          title={t('address.farPin', { city: cityName })}
          message={t('address.farPinAdvice')}
          action={{ variant: 'outlined', label: t('address.clearPin'), onPress: pin.clear }}
        />
      )}
    </Stack>
  );
}
