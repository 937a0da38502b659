import type { ReactElement } from 'react';

import type { Settings } from '#contract';

import { Card, ListRow, QueryState, Screen, Section, Text } from '../../../components/ui';
import { useMissingSetup } from '../../../store/queries/board';
import { useSettings } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useTab } from '../../shared/useTab';
import { ClosedDatesDialog } from './closedDates/ClosedDatesDialog';
import { upcoming } from './closedDates/ranges';
import { DepositDialog, depositInWords } from './DepositDialog';
import { ExportDialog } from './ExportDialog';
import { FirmDialog } from './FirmDialog';
import { BankAccountDialog, SupportDialog } from './settingsDialogs';
import { WarrantyDialog, warrantyInWords } from './WarrantyDialog';
import { WorkWeekDialog, workWeekInWords } from './WorkWeekDialog';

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

type Edit =
  | 'bankAccount'
  | 'deposit'
  | 'supportPhone'
  | 'export'
  | 'firm'
  | 'warranty'
  | 'week'
  | 'closedDates';

function Business({ settings }: { settings: Settings }): ReactElement {
  const { bankAccount, deposit, supportPhone, firm, warrantyDays, closedDates } = settings;
  const [nextClosure] = upcoming(closedDates);
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { params, setParams } = useTab<{ edit?: Edit }>();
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

      <Section title={t('business.calendar')}>
        <Card list>
          <ListRow
            icon="calendar-week-outline"
            tone="info"
            title={t('business.week.title')}
            subtitle={workWeekInWords(settings, t, format)}
            onPress={() => setParams({ edit: 'week' })}
          />
          <ListRow
            icon="calendar-remove-outline"
            tone="info"
            title={t('business.closed.title')}
            subtitle={
              nextClosure
                ? t('business.closed.next', {
                    name: nextClosure.name,
                    dates: format.dateRange(nextClosure.from, nextClosure.to),
                  })
                : t('business.closed.none')
            }
            onPress={() => setParams({ edit: 'closedDates' })}
          />
        </Card>
      </Section>

      <Section title={t('business.service')}>
        <Card list>
          <ListRow
            icon="domain"
            tone={firm ? 'primary' : 'warning'}
            title={t('business.firm.title')}
            subtitle={firm ? `${firm.name}\n${firm.address}` : t('business.firm.missing')}
            onPress={() => setParams({ edit: 'firm' })}
          />
          <ListRow
            icon="shield-check-outline"
            tone="primary"
            title={t('business.warranty.title')}
            subtitle={warrantyInWords(warrantyDays, t)}
            onPress={() => setParams({ edit: 'warranty' })}
          />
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
      {params.edit === 'firm' && <FirmDialog firm={firm} onClose={close} />}
      {params.edit === 'warranty' && <WarrantyDialog days={warrantyDays} onClose={close} />}
      {params.edit === 'week' && <WorkWeekDialog {...settings} onClose={close} />}
      {params.edit === 'closedDates' && (
        <ClosedDatesDialog closedDates={closedDates} onClose={close} />
      )}
      {params.edit === 'export' && <ExportDialog onClose={close} />}
    </>
  );
}
