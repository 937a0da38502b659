import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PlanDrawing } from '../../../components/commonJobs/PlanDrawing';
import { spacing, useHasLargeText, useTheme } from '../../../components/theme';
import { Button, Card, Icon, IconTile, Row, Stack, Text } from '../../../components/ui';
import { usePackages } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function FreePlanOffer(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <ConsultationOffer
      title={t('home.plan.title')}
      message={t('home.plan.message')}
      onPress={() => navigation.navigate('NewConsultation')}
    />
  );
}

interface Props {
  title: string;
  message: string;
  onPress: () => void;
}

export function ConsultationOffer({ title, message, onPress }: Props): ReactElement {
  const t = useT();
  const ink = { color: useTheme().tones.trust.onSoft };
  const hasLargeText = useHasLargeText();
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <Card tone="trust" style={styles.offer}>
      <Row>
        <Stack gap="xs" grow>
          <Text variant="title" role="heading" aria-level={2} style={ink}>
            {title}
          </Text>
          <Text variant="small" style={ink}>
            {message}
          </Text>
        </Stack>
        {!hasLargeText && <PlanDrawing scale={isNarrow ? 0.65 : 0.8} />}
      </Row>
      <Button
        tone="trust"
        icon={hasLargeText ? undefined : 'forum-outline'}
        label={t('home.plan.ask')}
        onPress={onPress}
      />
    </Card>
  );
}

export function PremiumBanner(): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const ink = { color: useTheme().tones.premium.onSoft };
  const hasLargeText = useHasLargeText();
  const prices = usePackages().data?.map(({ priceIdr }) => priceIdr);
  if (prices?.length === 0) return null;
  return (
    <Card tone="premium" onPress={() => navigation.navigate('PremiumServices')}>
      <Row gap="md">
        {!hasLargeText && <IconTile solid icon="crown-outline" tone="premium" />}
        <Stack gap="none" grow>
          <Text variant="subtitle" style={ink}>
            {t('draft.premium.title')}
          </Text>
          <Text variant="small" style={ink}>
            {prices
              ? t('home.premium', { price: format.rupiah(Math.min(...prices)) })
              : t('draft.premium.addHint')}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="premium" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ offer: { marginTop: spacing.sm } });
