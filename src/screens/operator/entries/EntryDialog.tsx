import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import type { BookingReference } from '#contract';

import {
  Card,
  ConfirmDialog,
  FormDialog,
  Notice,
  SwitchRow,
  useReview,
  useToast,
  type Facts,
  type RecordForm,
} from '../../../components/ui';
import { hasCode } from '../../../store/api/ApiError';
import {
  fieldsOf,
  useArrivedUnanswered,
  useSaveEntry,
  type EntryInput,
  type EntryKind,
  type EntrySave,
} from '../../../store/queries/catalogueAdmin';
import { newId } from '../../../utils/device/ids';
import { useT } from '../../../utils/i18n';
import { OrderChips } from '../OrderChips';
import type { EntryFormProps } from './EntryListScreen';

interface Props<
  Kind extends EntryKind,
  Typed extends FieldValues,
  Input,
> extends EntryFormProps<Kind> {
  kind: Kind;
  form: RecordForm<Typed, Input>;
  /** What the stored entry says beside its name, to show what a colleague changes meanwhile. */
  facts: Facts | undefined;
  children: ReactNode;
}

/** The frame of every entry's form: saving, deactivating, and the refusals that they share. */
export function EntryDialog<
  Kind extends EntryKind,
  Typed extends FieldValues,
  Input extends EntryInput<Kind>,
>({ entry, form, facts, onClose, children, ...props }: Props<Kind, Typed, Input>): ReactElement {
  const t = useT();
  const toast = useToast();
  const kind: EntryKind = props.kind;
  const command = useSaveEntry(props.kind);
  const hasArrived = useArrivedUnanswered(props.kind, command, entry?.name ?? '');
  const [newEntryId] = useState(newId);
  const [freeOfCharge, setFreeOfCharge] = useState<EntrySave<Kind>>();
  const [switched, setSwitched] = useState<boolean>();
  const active = switched ?? entry?.active;
  const activeChange = active === entry?.active ? {} : { active };
  const typed = JSON.stringify([useWatch({ control: form.control }), active]);
  const [lastSent, setLastSent] = useState<string>();
  const review = useReview(
    facts && {
      [t('catalogue.name')]: entry?.name,
      ...facts,
      [t('catalogue.status')]: entry && t(entry.active ? 'catalogue.active' : 'catalogue.inactive'),
    },
  );

  function send(request: EntrySave<Kind>): void {
    setFreeOfCharge(undefined);
    setLastSent(typed);
    command.mutate(request, {
      onSuccess() {
        onClose();
        toast(t('common.saved'));
      },
    });
  }

  function save(request: EntrySave<Kind>): void {
    const { priceIdr, dayRateIdr } = fieldsOf(request);
    if (priceIdr === 0 || dayRateIdr === 0) setFreeOfCharge(request);
    else send(request);
  }

  const submit = form.handleSubmit((input) =>
    save(
      entry
        ? { id: entry.id, changes: { ...form.editedIn(input), ...activeChange } }
        : { id: newEntryId, input },
    ),
  );

  function outcome(): ReactElement | undefined {
    const { error } = command;
    if (hasArrived) return <Notice tone="success" message={t('catalogue.arrived')} />;
    if (hasCode(error, 'WORKER_ASSIGNED')) {
      const { bookings } = error.details as { bookings: BookingReference[] };
      return (
        <Notice tone="error" message={t('catalogue.workers.restaff')}>
          <OrderChips orders={bookings} onLeave={command.reset} />
        </Notice>
      );
    }
    if (command.error?.code !== 'NAME_IN_USE' || entry) return undefined;
    const twin = command.error.details as { id: string; active: boolean };
    if (twin.active) return undefined;
    const reactivate = form.handleSubmit((input) =>
      save({ id: twin.id, changes: { ...form.editedIn(input), active: true } }),
    );
    return (
      <Notice
        tone="error"
        message={t('catalogue.inactiveTwin')}
        action={{ label: t('catalogue.reactivate'), onPress: () => void reactivate() }}
      />
    );
  }
  const notice = outcome();

  return (
    <FormDialog
      // It steps aside for a booking to restaff, and comes back as it was left.
      visible={useIsFocused()}
      needsConnection
      title={t(`catalogue.${kind}.${entry ? 'edit' : 'add'}`)}
      dirty={hasArrived ? typed !== lastSent : form.isEdited || active !== entry?.active}
      dismissLabel={hasArrived ? t('common.close') : undefined}
      review={hasArrived ? undefined : review}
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
            onChange={setSwitched}
          />
        </Card>
      )}
      {children}
      <ConfirmDialog
        visible={freeOfCharge !== undefined}
        title={t('catalogue.free.title')}
        message={t('catalogue.free.message')}
        confirmLabel={t('catalogue.free.confirm')}
        dismissLabel={t('common.keepEditing')}
        onConfirm={() => freeOfCharge && send(freeOfCharge)}
        onDismiss={() => setFreeOfCharge(undefined)}
      />
    </FormDialog>
  );
}
