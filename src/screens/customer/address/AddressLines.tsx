import type { ReactElement } from 'react';

import { findCity, type Address } from '#contract';

import { Icon, Row, Text } from '../../../components/ui';
import { useServedCities } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

/** The lines under an address's label in a list. */
export function AddressLines({ address }: { address: Address }): ReactElement {
  const t = useT();
  const format = useFormat();
  const cities = useServedCities().data;
  return (
    <>
      <Text variant="small" quiet>
        {format.address(address)}
      </Text>
      {cities && !findCity(cities, address.city) && (
        <Row gap="xs">
          <Icon name="map-marker-off-outline" size={16} tone="warning" />
          <Text variant="small" tone="warning">
            {t('errors.CITY_NOT_SERVED')}
          </Text>
        </Row>
      )}
    </>
  );
}
