import { useState, type ReactElement } from 'react';

import type { Customer } from '#contract';

import {
  EmptyState,
  ListRow,
  PagedList,
  Pill,
  Screen,
  SearchField,
} from '../../../../components/ui';
import { useCustomers } from '../../../../store/queries/customers';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useSearch } from '../../../shared/useSearch';
import { CustomerDialog } from './CustomerDialog';

export function CustomersScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { goBack } = useAppNavigation();
  const { text, setText, q } = useSearch();
  const [openId, setOpenId] = useState<string>();

  return (
    <Screen
      title={t('customers.title')}
      onBack={goBack}
      scroll={false}
      header={<SearchField label={t('customers.search')} value={text} onChangeText={setText} />}
    >
      <PagedList<Customer>
        divided
        search={q}
        query={useCustomers(q)}
        renderItem={({ item: { id, name, phone, isBlocked } }) => (
          <ListRow
            icon="account-outline"
            tone={isBlocked ? 'neutral' : 'primary'}
            title={name ?? t('customers.nameless')}
            subtitle={format.phone(phone)}
            onPress={() => setOpenId(id)}
          >
            {isBlocked && <Pill icon="cancel" tone="error" label={t('customers.blocked')} />}
          </ListRow>
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t(q ? 'common.noMatches' : 'customers.empty')}
          />
        }
      />
      {openId && <CustomerDialog id={openId} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
