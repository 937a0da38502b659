import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, ConfirmDialog, Row } from '../../../components/ui';
import { isStarted } from '../../../store/draft/draft';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useBookings } from '../../../store/queries/bookings';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { DraftSummary } from '../book/DraftSummary';

/** Offers to continue or discard an order that was never submitted. */
export function DraftCard(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const hasDraft = useDraft(isStarted);
  const isFocused = useIsFocused();
  const [isAsking, setIsAsking] = useState(false);

  // Its submit got through, though the reply did not.
  const draftId = useDraft(({ id }) => id);
  const isSubmitted = useBookings().data?.some(({ id }) => id === draftId);
  useEffect(() => {
    if (isSubmitted && isFocused) draft.clear();
  }, [draft, isSubmitted, isFocused]);

  function discard(): void {
    setIsAsking(false);
    draft.clear();
  }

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
          onPress={() => navigation.navigate('BookJob')}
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
