import type { ReactElement } from 'react';

import type { Settings } from '#contract';

import { Card, ListRow, QueryState, Screen, Section, Text } from '../../../components/ui';
import { useMissingSetup } from '../../../store/queries/board';
import { useSettings } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useTab } from '../../shared/useTab';
import { DepositDialog, depositInWords } from './DepositDialog';
import { ExportDialog } from './ExportDialog';
import { BankAccountDialog, SupportDialog } from './settingsDialogs';

export function BusinessScreen(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('navigation.Business')}>
      <QueryState query={useSettings()}>
        {(settings) => <Business settings={settings} />}
      </QueryState>
    </Screen>
  );
}

function Business({
  settings: { bankAccount, deposit, supportPhone },
}: {
  settings: Settings;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { params, setParams } = useTab<{
    edit?: 'bankAccount' | 'deposit' | 'supportPhone' | 'export';
  }>();
  const hasNoCity = useMissingSetup().includes('cities');
  const close = (): void => setParams({ edit: undefined });

  return (
    <>
      <Section title={t('business.money')}>
        <Card list>
          <ListRow
            icon="bank-outline"
            tone={bankAccount ? 'trust' : 'warning'}
            title={t('business.bank.title')}
            subtitle={
              bankAccount
                ? `${bankAccount.bank} ${bankAccount.number}\n${bankAccount.holder}`
                : t('business.bank.missing')
            }
            onPress={() => setParams({ edit: 'bankAccount' })}
          >
            {bankAccount && (
              <Text variant="caption" quiet>
                {t('business.bank.changed', {
                  who: bankAccount.changedBy,
                  when: format.dateTime(bankAccount.changedAt),
                })}
              </Text>
            )}
          </ListRow>
          <ListRow
            icon="cash-clock"
            tone="trust"
            title={t('business.deposit.title')}
            subtitle={depositInWords(deposit, t, format)}
            onPress={() => setParams({ edit: 'deposit' })}
          />
          <ListRow
            icon="file-export-outline"
            tone="trust"
            title={t('business.export.title')}
            subtitle={t('business.export.purpose')}
            onPress={() => setParams({ edit: 'export' })}
          />
        </Card>
      </Section>

      <Section title={t('business.service')}>
        <Card list>
          <ListRow
            icon="map-marker-radius-outline"
            tone={hasNoCity ? 'warning' : 'primary'}
            title={t('catalogue.cities.title')}
            subtitle={t(hasNoCity ? 'business.noCity' : 'catalogue.cities.purpose')}
            onPress={() => navigation.navigate('Cities')}
          />
          <ListRow
            icon="lifebuoy"
            tone={supportPhone ? 'primary' : 'warning'}
            title={t('business.support.title')}
            subtitle={supportPhone ? format.phone(supportPhone) : t('business.support.missing')}
            onPress={() => setParams({ edit: 'supportPhone' })}
          />
          <ListRow
            icon="account-group-outline"
            tone="primary"
            title={t('catalogue.staff.title')}
            subtitle={t('catalogue.staff.purpose')}
            onPress={() => navigation.navigate('Staff')}
          />
          <ListRow
            icon="account-search-outline"
            tone="primary"
            title={t('customers.title')}
            subtitle={t('customers.purpose')}
            onPress={() => navigation.navigate('Customers')}
          />
        </Card>
      </Section>

      {params.edit === 'bankAccount' && <BankAccountDialog account={bankAccount} onClose={close} />}
      {params.edit === 'deposit' && <DepositDialog deposit={deposit} onClose={close} />}
      {params.edit === 'supportPhone' && <SupportDialog phone={supportPhone} onClose={close} />}
      {params.edit === 'export' && <ExportDialog onClose={close} />}
    </>
  );
}
