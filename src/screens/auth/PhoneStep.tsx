import type { ReactElement } from 'react';

import { useBackButton } from '../../components/platform/useBackButton';
import { usePublicPage } from '../../components/platform/usePublicPage';
import { ActionBar, Button, FormField, Notice, Row, Screen } from '../../components/ui';
import { useSignOutReason } from '../../store/queries/signIn';
import { useT } from '../../utils/i18n';
import type { CodeRequests } from '../shared/account/useCodeRequests';
import { usePhoneForm } from '../shared/account/usePhoneForm';
import { LanguageSwitch } from '../shared/LanguageSwitch';
import { PrivacyPage } from '../shared/PrivacyPage';
import { DemoAccounts } from './DemoAccounts';
import { Heading } from './Heading';
import { Welcome } from './Welcome';

interface Props {
  initialPhone: string;
  codes: CodeRequests;
  onContinue: (phone: string) => void;
}

export function PhoneStep({ initialPhone, codes, onContinue }: Props): ReactElement {
  const t = useT();
  const reason = useSignOutReason();
  const { control, setValue, waitText, sendCode, skipSending } = usePhoneForm(
    initialPhone,
    codes,
    onContinue,
  );
  const privacy = usePublicPage('privacy');

  if (privacy.isOpen) return <Privacy onBack={privacy.close} />;
  return (
    <Screen
      footer={
        <ActionBar
          label={t(codes.error ? 'common.retry' : 'auth.sendCode')}
          loading={codes.isSending}
          error={codes.error}
          disabledReason={waitText}
          onPress={sendCode}
        />
      }
    >
      <Welcome />
      <Heading title={t('auth.tagline')} message={t('auth.intro')} />
      {(reason === 'expired' || reason === 'deleted') && (
        <Notice message={t(`auth.signedOut.${reason}`)} />
      )}
      <FormField
        control={control}
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        placeholder={t('auth.phoneExample')}
        inputMode="tel"
        autoComplete="tel"
        onSubmit={sendCode}
      />
      <Row wrap justify="space-between">
        <Button compact variant="text" label={t('auth.haveCode')} onPress={skipSending} />
        <Button
          compact
          variant="text"
          tone="neutral"
          label={t('profile.privacy.title')}
          onPress={privacy.open}
        />
      </Row>
      <DemoAccounts
        onChoose={(demoPhone) => {
          setValue('phone', demoPhone);
          sendCode();
        }}
      />
      <LanguageSwitch />
    </Screen>
  );
}

function Privacy({ onBack }: { onBack: () => void }): ReactElement {
  useBackButton(onBack);
  return <PrivacyPage onBack={onBack} />;
}
