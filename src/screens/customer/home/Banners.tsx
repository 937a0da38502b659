import type { ReactElement } from 'react';

import { useHasLargeText, useTheme, type Tone } from '../../../components/theme';
import { Card, Icon, IconTile, Row, Stack, Text, type IconName } from '../../../components/ui';
import { usePackages } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function ConsultationBanner(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="trust"
      icon="forum-outline"
      title={t('home.consult.title')}
      message={t('home.consult.message')}
      onPress={() => navigation.navigate('NewConsultation')}
    />
  );
}

export function PremiumBanner(): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const prices = usePackages().data?.map(({ priceIdr }) => priceIdr) ?? [];
  if (prices.length === 0) return null;
  return (
    <Banner
      tone="premium"
      icon="crown-outline"
      title={t('draft.premium.title')}
      message={t('home.premium', { price: format.rupiah(Math.min(...prices)) })}
      onPress={() => navigation.navigate('PremiumServices')}
    />
  );
}

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

function Banner({ tone, icon, title, message, onPress }: Props): ReactElement {
  const ink = { color: useTheme().tones[tone].onSoft };
  const hasLargeText = useHasLargeText();
  return (
    <Card tone={tone} onPress={onPress}>
      <Row gap="md">
        {!hasLargeText && <IconTile solid icon={icon} tone={tone} size={52} />}
        <Stack gap="xs" grow>
          <Text variant="subtitle" style={ink}>
            {title}
          </Text>
          <Text variant="small" style={ink}>
            {message}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone={tone} />
      </Row>
    </Card>
  );
}
