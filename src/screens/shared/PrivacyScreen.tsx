import type { ReactElement } from 'react';

import { Screen, Section, Stack, Text } from '../../components/ui';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from './useAppNavigation';

const topics = ['kept', 'seen', 'services', 'phone', 'deletion'] as const;

export function PrivacyScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('profile.privacy.title')} onBack={navigation.goBack}>
      {/* With no control to focus, a keyboard could not scroll it. */}
      <Stack gap="lg" tabIndex={0}>
        {topics.map((topic) => (
          <Section key={topic} title={t(`profile.privacy.${topic}.title`)}>
            <Text>{t(`profile.privacy.${topic}.body`)}</Text>
          </Section>
        ))}
      </Stack>
    </Screen>
  );
}
