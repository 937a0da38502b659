import type { ComponentProps, ReactElement } from 'react';

import { useHasLargeText } from '../../../components/theme';
import { ListRow, Pill, Text } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'children'> {
  active: boolean;
  price?: string;
}

export function EntryRow({ active, price, tone = 'primary', ...row }: Props): ReactElement {
  const t = useT();
  const isStacked = useHasLargeText();
  const priceText =
    price === undefined ? undefined : (
      <Text variant="label" tabular quiet={!active}>
        {price}
      </Text>
    );
  return (
    <ListRow
      {...row}
      testID="entry"
      tone={active ? tone : 'neutral'}
      trailing={isStacked ? undefined : priceText}
    >
      {isStacked && priceText}
      {!active && <Pill icon="pause-circle-outline" label={t('catalogue.inactive')} />}
    </ListRow>
  );
}
