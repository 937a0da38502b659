import { useState, type ReactElement } from 'react';

import { consultationInput, readRoom, roomTemplates, type TypedRoom } from '#contract';

import { RoomFields } from '../../../components/room/RoomFields';
import { ActionBar, Notice, Screen, TextField } from '../../../components/ui';
import { useTypedRoom } from '../../../store/chat/useTypedRoom';
import { useTypedText } from '../../../store/chat/useTypedText';
import { firstTradeOf } from '../../../store/draft/draft';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useAddresses } from '../../../store/queries/addresses';
import { useCreateConsultation } from '../../../store/queries/consultations';
import { newId } from '../../../utils/device/ids';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { AddressField } from '../address/AddressField';
import { CarriedOver, useCarryOver } from '../book/CarriedOver';

export function NewConsultationScreen({ route }: ScreenProps<'NewConsultation'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const navigation = useAppNavigation();
  const draftStore = useDraftStore();
  const create = useCreateConsultation();
  const addresses = useAddresses().data;

  const [id] = useState(newId);
  const carryOver = useCarryOver(id);
  const [draft] = useState(() => (route.params?.fromDraft ? draftStore.state.getState() : null));
  const trade = draft && firstTradeOf(draft);
  const [savedTopic, saveTopic] = useTypedText('newConsultation');
  const [topic, setTopic] = useState(
    trade
      ? t('chat.new.topicOfTrade', { trade: format.name(trade) })
      : (route.params?.topic ?? savedTopic),
  );
  const [room, saveRoom] = useTypedRoom();
  const [issues, setIssues] = useState<Partial<Record<PropertyKey, string>>>({});
  // A city that she typed without an address stands in for one.
  const [city, setCity] = useState(route.params?.city);
  const [pickedId, setPickedId] = useState(
    city === undefined ? (route.params?.addressId ?? draft?.addressId ?? undefined) : null,
  );
  // Until she picks, it is her first saved address, and never one that she has since removed.
  const address =
    pickedId === undefined ? addresses?.[0] : addresses?.find((one) => one.id === pickedId);
  const addressId = address?.id ?? null;
  const asksCity = city !== undefined && !address;

  function type(text: string): void {
    setIssues({});
    setTopic(text);
    saveTopic(text);
  }

  /** The room's name stands in as the topic until she writes her own. */
  function changeRoom(next: TypedRoom): void {
    const nameOf = ({ template }: TypedRoom): string =>
      template ? format.name(roomTemplates[template]) : '';
    if (next.template !== room.template && ['', nameOf(room)].includes(topic)) type(nameOf(next));
    saveRoom(next);
  }

  function openChat(): void {
    saveTopic('');
    saveRoom(null);
    if (draft) carryOver();
    navigation.replace('Chat', { id });
  }

  function start(): void {
    const { asked, issues: sizeIssues } = readRoom(room);
    const input = consultationInput.safeParse({
      id,
      topic,
      addressId,
      city: (asksCity && city.trim()) || null,
      room: asked,
    });
    setIssues(
      Object.fromEntries(input.error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    );
    if (!input.success || Object.keys(sizeIssues).length > 0 || create.isPending) return;
    create.mutate(input.data, { onSuccess: openChat });
  }

  return (
    <Screen
      title={t('chat.new.title')}
      onBack={navigation.goBack}
      footer={
        <ActionBar
          needsConnection
          tone="trust"
          label={t('chat.new.start')}
          loading={create.isPending}
          error={create.error}
          onPress={start}
        />
      }
    >
      <Notice tone="trust" title={t('chat.new.promiseTitle')} message={t('chat.new.promise')} />
      <TextField
        label={t('chat.new.topic')}
        placeholder={t('chat.new.topicPlaceholder')}
        value={topic}
        error={issueText(issues.topic)}
        onChangeText={type}
        onSubmit={start}
      />
      <RoomFields optional value={room} onChange={changeRoom} />
      {asksCity && (
        <TextField
          optional
          label={t('address.cityName')}
          autoCapitalize="words"
          value={city}
          error={issueText(issues.city)}
          onChangeText={setCity}
          onSubmit={start}
        />
      )}
      <AddressField
        optional
        hint={t('chat.new.addressHint')}
        value={addressId}
        onChange={setPickedId}
      />
      {draft && <CarriedOver />}
    </Screen>
  );
}
