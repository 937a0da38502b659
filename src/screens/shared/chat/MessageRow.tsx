import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Bubble } from '../../../components/chat/Bubble';
import { DayDivider } from '../../../components/chat/DayDivider';
import { spacing } from '../../../components/theme';
import { Button, Row, Stack, Text } from '../../../components/ui';
import type { ChatRow } from '../../../store/chat/rows';
import { useChatActions, useQueuedPhoto } from '../../../store/chat/useChat';
import { useErrorText, useT } from '../../../utils/i18n';
import { LivePlanCard, type PlanAction } from './LivePlanCard';

interface Props {
  consultationId: string;
  row: ChatRow;
  author: string;
  /** The reader's own, or a colleague's who had the chat before her. */
  isOurSide: boolean;
  startsDay: boolean;
  startsRun: boolean;
  PlanAction: PlanAction;
  onShowPlan: (id: string) => void;
}

function MessageRowView({
  consultationId,
  row,
  author,
  isOurSide,
  startsDay,
  startsRun,
  PlanAction,
  onShowPlan,
}: Props): ReactElement {
  const photo = useQueuedPhoto(row.clientId);
  const upload = row.hasFile ? { uri: photo?.file.uri, progress: photo?.progress ?? 0 } : undefined;
  const canBeDropped = row.state === 'refused' || row.hasFile;
  return (
    <Stack gap="xs" style={[styles.row, startsRun && styles.firstOfRun]}>
      {startsDay && <DayDivider instant={row.sentAt} />}
      {startsRun && !row.isMine && (
        <Text
          variant="caption"
          bold
          quiet
          align={isOurSide ? 'right' : undefined}
          numberOfLines={1}
        >
          {author}
        </Text>
      )}
      {row.plan ? (
        <LivePlanCard
          key={row.plan.id}
          sent={row.plan}
          isMine={isOurSide}
          PlanAction={PlanAction}
          onShowPlan={onShowPlan}
        />
      ) : (
        <Bubble message={row} upload={upload} isOurSide={isOurSide} startsRun={startsRun} />
      )}
      {canBeDropped && <Unsent consultationId={consultationId} row={row} />}
    </Stack>
  );
}

export const MessageRow = memo(MessageRowView);

/** What can be done with a refused message, or with a photo that others are waiting behind. */
function Unsent({
  consultationId,
  row: { clientId, refusal },
}: Pick<Props, 'consultationId' | 'row'>): ReactElement {
  const t = useT();
  const errorText = useErrorText();
  const { retry, discard } = useChatActions(consultationId);
  const isPhotoLost = refusal === 'UPLOAD_MISSING';
  return (
    <Stack gap="none" align="flex-end">
      {refusal && (
        <Text variant="small" tone="error" align="right" role="alert">
          {t('chat.refused', {
            reason: isPhotoLost ? t('chat.photoLost') : errorText({ code: refusal }),
          })}
        </Text>
      )}
      <Row gap="none" wrap justify="flex-end">
        <Button
          compact
          variant="text"
          tone="neutral"
          label={t(refusal ? 'common.delete' : 'chat.cancelPhoto')}
          onPress={() => discard(clientId)}
        />
        {refusal && refusal !== 'CONSULTATION_CLOSED' && !isPhotoLost && (
          <Button
            compact
            variant="text"
            label={t('common.retry')}
            onPress={() => retry(clientId)}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  firstOfRun: { paddingTop: spacing.sm },
});
