import type { ReactElement } from 'react';

import { Screen, Section, Stack, Text } from '../../components/ui';
import { useT } from '../../utils/i18n';

const topics = ['kept', 'seen', 'services', 'phone', 'deletion'] as const;

/** It needs no account and no navigator, since sign-in shows it too. */
export function PrivacyPage({ onBack }: { onBack: () => void }): ReactElement {
  const t = useT();
  return (
    <Screen title={t('profile.privacy.title')} onBack={onBack}>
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
