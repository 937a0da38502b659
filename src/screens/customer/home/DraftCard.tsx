import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, ConfirmDialog, Row } from '../../../components/ui';
import { isStarted } from '../../../store/draft/draft';
import { laterEdits } from '../../../store/draft/laterEdits';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useBooking, useBookings } from '../../../store/queries/bookings';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { DraftSummary } from '../book/DraftSummary';
import { LaterEditsNotice } from '../book/LaterEditsNotice';

/** Offers to continue or discard an order that was never submitted. */
export function DraftCard({ onContinue }: { onContinue?: () => void }): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const hasDraft = useDraft(isStarted);
  const [isAsking, setIsAsking] = useState(false);

  // Its submit got through, though the reply did not.
  const draftId = useDraft(({ id }) => id);
  const isSubmitted = useBookings().data?.some(({ id }) => id === draftId);

  function discard(): void {
    setIsAsking(false);
    draft.clear();
  }

  if (isSubmitted) return <SubmittedDraft id={draftId} />;
  if (!hasDraft) return null;
  return (
    <Card selected testID="draft-card">
      <DraftSummary caption={t('home.draft.title')} />
      <Row wrap>
        <Button
          compact
          variant="outlined"
          tone="neutral"
          label={t('common.discard')}
          onPress={() => setIsAsking(true)}
          style={styles.button}
        />
        <Button
          compact
          label={t('home.draft.continue')}
          onPress={onContinue ?? (() => navigation.navigate('BookJob'))}
          style={styles.button}
        />
      </Row>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('home.draft.discardTitle')}
        message={t('home.draft.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={discard}
        onDismiss={() => setIsAsking(false)}
      />
    </Card>
  );
}

/** Clears the draft, unless it holds changes that the order does not. */
function SubmittedDraft({ id }: { id: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const draft = useDraft((current) => current);
  const { data } = useBooking(id);
  const order = data?.status === 'draft' ? undefined : data;
  const edits = order ? laterEdits(draft, order) : [];
  const isSpent = useIsFocused() && order !== undefined && edits.length === 0;
  useEffect(() => {
    if (isSpent) store.clear();
  }, [store, isSpent]);

  function openOrder(): void {
    store.clear();
    navigation.navigate('Order', { id });
  }

  if (!order || edits.length === 0) return null;
  return <LaterEditsNotice order={order} edits={edits} onOpenOrder={openOrder} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
