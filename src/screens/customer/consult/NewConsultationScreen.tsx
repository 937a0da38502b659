import { useState, type ReactElement } from 'react';

import { consultationInput } from '#contract';

import { ActionBar, Chip, Notice, Row, Screen, TextField } from '../../../components/ui';
import { useTypedText } from '../../../store/chat/useTypedText';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useAddresses } from '../../../store/queries/addresses';
import { useCreateConsultation } from '../../../store/queries/consultations';
import { newId } from '../../../utils/device/ids';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { AddressField } from '../address/AddressField';
import { CarriedOver, useCarryOver } from '../book/CarriedOver';

const ideas = ['bathroom', 'wall', 'roof', 'paint'] as const;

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
  const [savedTopic, saveTopic] = useTypedText('newConsultation');
  const [topic, setTopic] = useState(
    draft?.trade ? t('chat.new.topicOfTrade', { trade: format.name(draft.trade) }) : savedTopic,
  );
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

  function openChat(): void {
    saveTopic('');
    if (draft) carryOver();
    navigation.replace('Chat', { id });
  }

  function start(): void {
    const input = consultationInput.safeParse({
      id,
      topic,
      addressId,
      city: (asksCity && city.trim()) || null,
    });
    setIssues(
      Object.fromEntries(input.error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    );
    if (input.success && !create.isPending) create.mutate(input.data, { onSuccess: openChat });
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
      {topic === '' && (
        <Row wrap>
          {ideas.map((idea) => {
            const words = t(`chat.new.ideas.${idea}`);
            return <Chip key={idea} label={words} onPress={() => type(words)} />;
          })}
        </Row>
      )}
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
