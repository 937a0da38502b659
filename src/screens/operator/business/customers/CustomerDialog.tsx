import { useState, type ReactElement } from 'react';

import type { AccountChange, CustomerRecord } from '#contract';

import {
  Card,
  Dialog,
  ListRow,
  Pill,
  QueryState,
  Row,
  Section,
  Stack,
  Text,
} from '../../../../components/ui';
import { useCustomer } from '../../../../store/queries/customers';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { BlockDialog, MoveDialog } from './customerActions';

export function CustomerDialog({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const t = useT();
  const query = useCustomer(id);
  return (
    <Dialog visible title={query.data?.name ?? t('profile.role.customer')} onDismiss={onClose}>
      <QueryState query={query}>{(customer) => <Account customer={customer} />}</QueryState>
    </Dialog>
  );
}

function Account({ customer }: { customer: CustomerRecord }): ReactElement {
  const t = useT();
  const format = useFormat();
  // Fixed when it is chosen, so that a colleague's change never turns "Block" into "Unblock".
  const [action, setAction] = useState<'move' | 'block' | 'unblock'>();
  const { isBlocked, changes } = customer;
  const blocking = isBlocked ? 'unblock' : 'block';
  const dialog = {
    customer,
    name: customer.name ?? format.phone(customer.phone),
    onClose: () => setAction(undefined),
  };

  return (
    <>
      <Row wrap>
        <Text>{format.phone(customer.phone)}</Text>
        {isBlocked && <Pill icon="cancel" tone="error" label={t('customers.blocked')} />}
      </Row>
      <Card list>
        <ListRow
          icon="cellphone"
          tone="primary"
          title={t('customers.move.title')}
          onPress={() => setAction('move')}
        />
        <ListRow
          icon={isBlocked ? 'account-check-outline' : 'cancel'}
          tone={isBlocked ? 'trust' : 'error'}
          title={t(`customers.${blocking}.title`)}
          onPress={() => setAction(blocking)}
        />
      </Card>
      {changes.length > 0 && (
        <Section title={t('customers.history')}>
          {changes.map((change, index) => (
            <ChangeLine key={changes.length - index} {...change} />
          ))}
        </Section>
      )}
      {/* Inside the first dialog, because iOS cannot present two siblings at once. */}
      {action === 'move' && <MoveDialog {...dialog} />}
      {action && action !== 'move' && <BlockDialog {...dialog} action={action} />}
    </>
  );
}

function ChangeLine({ kind, operatorName, phone, at }: AccountChange): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Stack gap="none">
      <Text variant="small">
        {t(`customers.changes.${operatorName === null ? 'movedBySelf' : kind}`, {
          who: operatorName ?? '',
          phone: format.phone(phone),
        })}
      </Text>
      <Text variant="caption" quiet>
        {format.dateTime(at)}
      </Text>
    </Stack>
  );
}
