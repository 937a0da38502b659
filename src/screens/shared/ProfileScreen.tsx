import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/chat/Avatar';
import { useHasLargeText } from '../../components/theme';
import {
  Button,
  Card,
  ConfirmDialog,
  ErrorNotice,
  FormDialog,
  IconButton,
  ListRow,
  Notice,
  Row,
  Screen,
  Section,
  Stack,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useUpdateProfile } from '../../store/queries/profile';
import { useAccount, useIsOffline, useUser } from '../../store/session/useSession';
import { useFormat } from '../../utils/format';
import { setLanguage, useLanguage, useT } from '../../utils/i18n';
import { ChangePhoneDialog } from './account/ChangePhoneDialog';
import { SignOutOthersDialog } from './account/SignOutOthersDialog';
import { LanguageSwitch } from './LanguageSwitch';
import { NameField, useNameForm } from './nameForm';
import { useAppNavigation } from './useAppNavigation';

export function ProfileScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { name, phone, role, isBlocked } = useUser();
  const [dialog, setDialog] = useState<'name' | 'phone' | 'otherDevices' | 'signOut' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const hasLargeText = useHasLargeText();
  const editName = { label: t('profile.editName'), onPress: () => setDialog('name') };
  const isCustomer = role === 'customer';

  return (
    <Screen title={t('navigation.Profile')}>
      <Row gap="md" wrap={hasLargeText}>
        {!hasLargeText && <Avatar name={name} tone="primary" size={48} />}
        <Stack gap="none" style={hasLargeText ? styles.wholeLine : styles.besideAvatar}>
          <Text variant="title">{name}</Text>
          <Text variant="small" quiet>
            {format.phone(phone)}
          </Text>
          {!isCustomer && (
            <Text variant="label" tone="trust">
              {t(`profile.role.${role}`)}
            </Text>
          )}
        </Stack>
        {hasLargeText ? (
          <Button variant="outlined" {...editName} />
        ) : (
          <IconButton icon="pencil-outline" {...editName} />
        )}
      </Row>

      {isBlocked && <Notice tone="warning" message={t('errors.CUSTOMER_BLOCKED')} />}

      <Card list>
        {isCustomer && (
          <ListRow
            icon="map-marker-outline"
            tone="primary"
            title={t('address.saved')}
            onPress={() => navigation.navigate('Addresses')}
          />
        )}
        <PushSetting />
      </Card>

      <Section title={t('profile.language')}>
        <LanguageSwitch />
        <AccountLanguage />
      </Section>

      <Section title={t('profile.account')}>
        <Card list>
          <ListRow
            icon="cellphone"
            title={t('profile.phone.title')}
            onPress={() => setDialog('phone')}
          />
          <ListRow
            icon="devices"
            title={t('profile.otherDevices.title')}
            onPress={() => setDialog('otherDevices')}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('profile.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="logout"
            title={t('profile.signOut')}
            onPress={() => setDialog('signOut')}
          />
          {isCustomer && (
            <ListRow
              icon="account-remove-outline"
              tone="error"
              title={t('profile.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </Card>
      </Section>

      {dialog === 'name' && <NameDialog onClose={closeDialog} />}
      {dialog === 'phone' && <ChangePhoneDialog onClose={closeDialog} />}
      {dialog === 'otherDevices' && <SignOutOthersDialog onClose={closeDialog} />}
      <ConfirmDialog
        visible={dialog === 'signOut'}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        onConfirm={() => account.signOut('asked')}
        onDismiss={closeDialog}
      />
    </Screen>
  );
}

/** Shows where this device is in one language and the account, which words her notices, in the other. */
function AccountLanguage(): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  if (useUser().language === language) return null;
  return (
    <Notice
      message={t('profile.otherLanguage')}
      action={{
        variant: 'outlined',
        label: t('profile.useThisLanguage'),
        onPress: () => setLanguage(language),
      }}
    />
  );
}

function PushSetting(): ReactElement {
  const t = useT();
  const { notificationsEnabled } = useUser();
  const isOffline = useIsOffline();
  const update = useUpdateProfile();
  return (
    <>
      <SwitchRow
        icon="bell-outline"
        tone="primary"
        title={t('profile.push')}
        subtitle={t(isOffline ? 'common.needsConnection' : 'profile.pushHint')}
        value={update.isPending ? !notificationsEnabled : notificationsEnabled}
        disabled={isOffline}
        onChange={(enabled) => update.mutate({ notificationsEnabled: enabled })}
      />
      <ErrorNotice error={update.error} />
    </>
  );
}

function NameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const form = useNameForm(onClose);
  return (
    <FormDialog
      visible
      needsConnection
      title={t('profile.editName')}
      dirty={form.isDirty}
      loading={form.isSaving}
      error={form.error}
      onSubmit={form.submit}
      onDismiss={onClose}
    >
      <NameField form={form} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ besideAvatar: { flex: 1 }, wholeLine: { width: '100%' } });
