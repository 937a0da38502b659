import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  spacing,
  typography,
  useHasLargeText,
  useTheme,
  type Tone,
} from '../../../components/theme';
import { Card, IconTile, Row, Text, type IconName } from '../../../components/ui';
import { usePackages } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** The free consultation and the premium services, side by side so that both are seen at once. */
export function Offers(): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const prices = usePackages().data?.map(({ priceIdr }) => priceIdr);
  return (
    <Row wrap align="stretch">
      <Offer
        tone="trust"
        icon="forum-outline"
        title={t('chat.freeConsultation')}
        message={t('home.consult')}
        onPress={() => navigation.navigate('NewConsultation')}
      />
      {prices?.length !== 0 && (
        <Offer
          tone="premium"
          icon="crown-outline"
          title={t('draft.premium.title')}
          message={
            prices
              ? t('home.premium', { price: format.rupiah(Math.min(...prices)) })
              : t('draft.premium.addHint')
          }
          onPress={() => navigation.navigate('PremiumServices')}
        />
      )}
    </Row>
  );
}

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

function Offer({ tone, icon, title, message, onPress }: Props): ReactElement {
  const ink = { color: useTheme().tones[tone].onSoft };
  const hasLargeText = useHasLargeText();
  const hasRoomForIcon = useWindowDimensions().width >= 360;
  return (
    <Card tone={tone} gap="xs" onPress={onPress} style={hasLargeText ? styles.whole : styles.half}>
      <Row style={hasRoomForIcon && styles.head}>
        {hasRoomForIcon && <IconTile solid icon={icon} tone={tone} size={32} />}
        <Text grow variant="label" bold style={ink}>
          {title}
        </Text>
      </Row>
      <Text variant="caption" style={ink}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%', padding: spacing.md },
  head: { minHeight: 2 * typography.label.lineHeight },
  whole: { width: '100%' },
});
