import { useState, type ReactElement } from 'react';

import { isMapAvailable, PinMap } from '../../../components/platform/PinMap';
import { Button, Field, Notice, Stack } from '../../../components/ui';
import { currentPosition } from '../../../utils/device/location';
import type { Position } from '../../../utils/device/types';
import { useT } from '../../../utils/i18n';

interface Props {
  position: Position;
  onChange: (position: Position) => void;
}

export function PinField({ position, onChange }: Props): ReactElement {
  const t = useT();
  const [lookup, setLookup] = useState<'searching' | 'found' | 'denied' | 'unavailable'>();

  async function locate(): Promise<void> {
    setLookup('searching');
    const result = await currentPosition();
    setLookup(result.status);
    if (result.status === 'found') onChange(result.position);
  }

  return (
    <Stack gap="sm">
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('address.locate')}
        loading={lookup === 'searching'}
        onPress={() => void locate()}
      />
      {lookup === 'found' && !isMapAvailable && (
        <Notice tone="success" message={t('address.located')} />
      )}
      {(lookup === 'denied' || lookup === 'unavailable') && (
        <Notice
          title={t(`address.location.${lookup}`)}
          message={t(isMapAvailable ? 'address.placeByHand' : 'address.describeInstead')}
        />
      )}
      {isMapAvailable && (
        <Field label={t('address.pin')} hint={t('address.pinHint')}>
          <PinMap centre={position} onMove={onChange} />
        </Field>
      )}
    </Stack>
  );
}
