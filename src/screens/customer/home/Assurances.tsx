import type { ReactElement } from 'react';

import { useHasLargeText } from '../../../components/theme';
import { Card, Icon, Row, Section, Stack, Text, type IconName } from '../../../components/ui';
import { useServedCities } from '../../../store/queries/catalogue';
import { useT } from '../../../utils/i18n';

/** Only what the booking process itself holds the firm to. */
const promises = [
  { name: 'price', icon: 'tag-check-outline' },
  { name: 'payment', icon: 'wallet-outline' },
  { name: 'problem', icon: 'shield-check-outline' },
] as const;

/** What she can count on, and where. */
export function Assurances(): ReactElement {
  const t = useT();
  const cities = useServedCities().data ?? [];
  return (
    <Section title={t('home.promises.title')}>
      <Card gap="lg">
        {promises.map(({ name, icon }) => (
          <Assurance
            key={name}
            icon={icon}
            title={t(`home.promises.${name}`)}
            message={t(`home.promises.${name}Hint`)}
          />
        ))}
      </Card>
      {cities.length > 0 && (
        <Card>
          <Assurance
            icon="map-marker-radius-outline"
            title={t('home.cities')}
            message={cities.map(({ name }) => name).join(', ')}
          />
        </Card>
      )}
    </Section>
  );
}

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

function Assurance({ icon, title, message }: Props): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" align="flex-start">
      {!hasLargeText && <Icon name={icon} tone="trust" />}
      <Stack gap="none" grow>
        <Text variant="label">{title}</Text>
        <Text variant="small" quiet>
          {message}
        </Text>
      </Stack>
    </Row>
  );
}
