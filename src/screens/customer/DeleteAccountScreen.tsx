import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { bankAccountInput } from '#contract';

import { BankAccountFields } from '../../components/booking/BankAccountFields';
import { ActionBar, ConfirmDialog, QueryState, Screen, Section } from '../../components/ui';
import { useDeleteAccount, useDeletionPreview } from '../../store/queries/profile';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from '../shared/useAppNavigation';
import { DeletionConsequences, isRefused } from './DeletionConsequences';

export function DeleteAccountScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount();
  const [confirming, setConfirming] = useState<Parameters<typeof deletion.mutate>[0] | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bankAccountInput),
    defaultValues: { bank: '', holder: '', number: '' },
  });

  function askToConfirm(): void {
    if (!preview.data?.needsRefundAccount) setConfirming({});
    else void handleSubmit((refundAccount) => setConfirming({ refundAccount }))();
  }

  return (
    <Screen
      title={t('profile.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <ActionBar
          needsConnection
          tone="error"
          label={t('profile.deletion.delete')}
          disabled={!preview.data || isRefused(preview.data)}
          onPress={askToConfirm}
        />
      }
    >
      <QueryState query={preview}>
        {(consequences) => (
          <>
            <DeletionConsequences {...consequences} />
            {consequences.needsRefundAccount && !isRefused(consequences) && (
              <Section title={t('profile.deletion.refundAccount')}>
                <BankAccountFields control={control} />
              </Section>
            )}
          </>
        )}
      </QueryState>
      <ConfirmDialog
        destructive
        needsConnection
        visible={confirming !== null}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => confirming && deletion.mutate(confirming)}
        onDismiss={() => setConfirming(null)}
      />
    </Screen>
  );
}
