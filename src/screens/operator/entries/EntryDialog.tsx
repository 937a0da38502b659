import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { BookingReference } from '#contract';

import { Card, Chip, FormDialog, Notice, Row, SwitchRow, useToast } from '../../../components/ui';
import { hasCode } from '../../../store/api/ApiError';
import {
  useSaveEntry,
  type EntryChanges,
  type EntryInput,
  type EntryKind,
  type EntrySave,
} from '../../../store/queries/catalogueAdmin';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import type { EntryFormProps } from './EntryListScreen';

interface Props<Kind extends EntryKind, Typed extends FieldValues> extends EntryFormProps<Kind> {
  kind: Kind;
  form: UseFormReturn<Typed, unknown, EntryInput<Kind>>;
  children: ReactNode;
}

/** The frame of every entry's form: saving, deactivating, and the refusals that they share. */
export function EntryDialog<Kind extends EntryKind, Typed extends FieldValues>({
  entry,
  form,
  onClose,
  children,
  ...props
}: Props<Kind, Typed>): ReactElement {
  const t = useT();
  const toast = useToast();
  const kind: EntryKind = props.kind;
  const command = useSaveEntry(props.kind);
  const [active, setActive] = useState(entry?.active);
  const { isDirty, defaultValues } = form.formState;
  const activeChange = active === entry?.active ? {} : { active };

  function save(request: EntrySave<Kind>): void {
    command.mutate(request, {
      onSuccess() {
        onClose();
        toast(t('common.saved'));
      },
    });
  }

  /** Only what was edited, so that a colleague's change to another field is not undone. */
  function changesIn(input: EntryInput<Kind>): EntryChanges<Kind> {
    const typed = form.getValues();
    const edited = Object.entries(input).filter(
      ([field]) => JSON.stringify(typed[field]) !== JSON.stringify(defaultValues?.[field]),
    );
    return { ...Object.fromEntries(edited), ...activeChange } as EntryChanges<Kind>;
  }

  const submit = form.handleSubmit((input) =>
    save(entry ? { id: entry.id, changes: changesIn(input) } : { input }),
  );

  function refusal(): ReactElement | undefined {
    const { error } = command;
    if (hasCode(error, 'WORKER_ASSIGNED')) {
      return (
        <Restaff {...(error.details as { bookings: BookingReference[] })} onLeave={command.reset} />
      );
    }
    if (command.error?.code !== 'NAME_IN_USE' || entry) return undefined;
    const twin = command.error.details as { id: string; active: boolean };
    if (twin.active) return undefined;
    const reactivate = form.handleSubmit((input) =>
      save({ id: twin.id, changes: { ...changesIn(input), active: true } }),
    );
    return (
      <Notice
        tone="error"
        message={t('catalogue.inactiveTwin')}
        action={{ label: t('catalogue.reactivate'), onPress: () => void reactivate() }}
      />
    );
  }
  const notice = refusal();

  return (
    <FormDialog
      // It steps aside for a booking to restaff, and comes back as it was left.
      visible={useIsFocused()}
      needsConnection
      title={t(`catalogue.${kind}.${entry ? 'edit' : 'add'}`)}
      dirty={isDirty || active !== entry?.active}
      loading={command.isPending}
      notice={notice}
      error={notice ? undefined : command.error}
      onSubmit={() => void submit()}
      onDismiss={onClose}
    >
      {active !== undefined && (
        <Card list>
          <SwitchRow
            title={t('catalogue.active')}
            subtitle={t(`catalogue.${kind}.whenInactive`)}
            value={active}
            onChange={setActive}
          />
        </Card>
      )}
      {children}
    </FormDialog>
  );
}

interface RestaffProps {
  bookings: BookingReference[];
  onLeave: () => void;
}

function Restaff({ bookings, onLeave }: RestaffProps): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Notice tone="error" message={t('catalogue.workers.restaff')}>
      <Row wrap>
        {bookings.map(({ id, code }) => (
          <Chip
            key={id}
            icon="open-in-new"
            label={code}
            onPress={() => {
              onLeave();
              navigation.navigate('Order', { id });
            }}
          />
        ))}
      </Row>
    </Notice>
  );
}
