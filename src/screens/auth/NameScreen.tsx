import type { ReactElement } from 'react';

import { useBackButton } from '../../components/platform/useBackButton';
import { ActionBar, Screen } from '../../components/ui';
import { useAccount } from '../../store/session/useSession';
import { useT } from '../../utils/i18n';
import { NameField, useNameForm } from '../shared/nameForm';
import { Heading } from './Heading';

/** The last step of a first sign-in. */
export function NameScreen(): ReactElement {
  const t = useT();
  const account = useAccount();
  const form = useNameForm();
  const leave = (): void => account.signOut('asked');
  useBackButton(leave);
  return (
    <Screen
      title={t('auth.register')}
      onBack={leave}
      footer={
        <ActionBar
          label={t('common.continue')}
          loading={form.isSaving}
          error={form.error}
          onPress={form.submit}
        />
      }
    >
      <Heading title={t('auth.nameTitle')} message={t('auth.nameMessage')} />
      <NameField form={form} />
    </Screen>
  );
}
