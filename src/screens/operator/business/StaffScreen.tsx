import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { staffInput, staffRoles } from '#contract';

import {
  Card,
  ChoiceRow,
  Field,
  FormField,
  Notice,
  Stack,
  useRecordForm,
} from '../../../components/ui';
import { useUser } from '../../../store/session/useSession';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { EntryDialog } from '../entries/EntryDialog';
import {
  EntryListScreen,
  type EntryFormProps,
  type EntryRowProps,
  type EntryView,
} from '../entries/EntryListScreen';
import { EntryRow } from '../entries/EntryRow';

const staff: EntryView<'staff'> = {
  kind: 'staff',
  icon: 'account-group-outline',
  Row: StaffRow,
  Form: StaffForm,
};

export function StaffScreen(): ReactElement {
  const t = useT();
  const { goBack } = useAppNavigation();
  return <EntryListScreen view={staff} title={t('catalogue.staff.title')} onBack={goBack} />;
}

function StaffRow({ entry, onPress }: EntryRowProps<'staff'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const isOperator = entry.role === 'operator';
  return (
    <EntryRow
      icon={isOperator ? 'clipboard-list-outline' : 'forum-outline'}
      tone={isOperator ? 'primary' : 'trust'}
      title={entry.name ?? ''}
      subtitle={`${t(`profile.role.${entry.role}`)} · ${format.phone(entry.phone)}`}
      active={entry.active}
      onPress={onPress}
    />
  );
}

function StaffForm({ entry, onClose }: EntryFormProps<'staff'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const isSelf = useUser().id === entry?.id;
  const form = useRecordForm(staffInput, {
    name: entry?.name ?? '',
    phone: entry ? format.phone(entry.phone) : '',
    role: staffRoles.find((known) => known === entry?.role) ?? staffRoles[0],
  });
  const { control } = form;
  const role = useController({ control, name: 'role' }).field;

  return (
    <EntryDialog
      kind="staff"
      entry={entry}
      form={form}
      facts={{ [t('catalogue.staff.role')]: entry && t(`profile.role.${entry.role}`) }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('catalogue.name')}
        autoCapitalize="words"
        autoFocus={!entry}
      />
      <FormField
        control={control}
        name="phone"
        label={t('catalogue.phone')}
        hint={t('catalogue.staff.phoneHint')}
        inputMode="tel"
        disabled={entry !== undefined}
      />
      <Field label={t('catalogue.staff.role')}>
        <Stack role="radiogroup" aria-label={t('catalogue.staff.role')}>
          <Card list>
            {staffRoles.map((value) => (
              <ChoiceRow
                key={value}
                title={t(`profile.role.${value}`)}
                subtitle={t(`catalogue.staff.${value}`)}
                checked={role.value === value}
                onPress={() => role.onChange(value)}
              />
            ))}
          </Card>
        </Stack>
      </Field>
      {entry?.active && role.value !== entry.role && (
        <Notice tone="warning" message={t('profile.roleChange')} />
      )}
      {entry?.isPhoneReassigned && <Notice message={t('profile.reassignedPhone')} />}
      {isSelf && <Notice message={t('catalogue.staff.self')} />}
    </EntryDialog>
  );
}
