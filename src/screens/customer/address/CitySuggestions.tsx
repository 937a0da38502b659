import type { ReactElement } from 'react';

import type { City } from '#contract';

import { Chip, Field, Row } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

interface Props {
  cities: City[];
  onPick: (cityId: string) => void;
}

export function CitySuggestions({ cities, onPick }: Props): ReactElement {
  const t = useT();
  return (
    <Field label={t('address.didYouMean')}>
      <Row wrap>
        {cities.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => onPick(id)} />
        ))}
      </Row>
    </Field>
  );
}
