import type { ReactElement } from 'react';

import { setupSteps, type SetupStep } from '#contract';

import { Card, ListRow, Section, type IconName } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

const icons: Record<SetupStep, IconName> = {
  cities: 'map-marker-radius-outline',
  trades: 'hammer-wrench',
  workers: 'account-hard-hat-outline',
  materials: 'wall',
  bankAccount: 'bank-outline',
  supportPhone: 'lifebuoy',
  consultant: 'forum-outline',
};

export function SetupChecklist({ missing }: { missing: SetupStep[] }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();

  function open(step: SetupStep): void {
    switch (step) {
      case 'cities':
        return navigation.navigate('Cities');
      case 'consultant':
        return navigation.navigate('Staff');
      case 'bankAccount':
      case 'supportPhone':
        return navigation.navigate('Tabs', { screen: 'Business', params: { edit: step } });
      default:
        return navigation.navigate('Tabs', { screen: 'Catalogue', params: { kind: step } });
    }
  }

  return (
    <Section
      title={t('board.setup.title')}
      description={t('board.setup.progress', {
        done: setupSteps.length - missing.length,
        steps: setupSteps.length,
      })}
    >
      <Card list testID="setup-checklist">
        {missing.map((step) => (
          <ListRow
            key={step}
            icon={icons[step]}
            tone="primary"
            title={t(`board.setup.step.${step}`)}
            onPress={() => open(step)}
          />
        ))}
      </Card>
    </Section>
  );
}
