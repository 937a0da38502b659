import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View, type NativeScrollEvent } from 'react-native';

import type { Consultation } from '#contract';

import { DayDivider } from '../../../components/chat/DayDivider';
import { MilestoneLine } from '../../../components/chat/MilestoneLine';
import { makeStyles, spacing } from '../../../components/theme';
import {
  EmptyState,
  ErrorNotice,
  ErrorState,
  IconButton,
  Skeleton,
  Spinner,
  Stack,
} from '../../../components/ui';
import type { TimelineRow } from '../../../store/chat/rows';
import { useChat } from '../../../store/chat/useChat';
import { useIsOffline, useUser } from '../../../store/session/useSession';
import { localDay } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import type { PlanAction } from './LivePlanCard';
import { MessageRow } from './MessageRow';

const anchoredToLatest = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface Props {
  consultation: Consultation;
  PlanAction: PlanAction;
}

function MessageListView({ consultation, PlanAction }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const chat = useChat(consultation, isFocused && !isScrolledBack);
  const isCustomer = useUser().role === 'customer';
  const isOffline = useIsOffline();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const { rows } = chat;
  const showLatest = useCallback(() => void list.current?.scrollToEnd({ animated: false }), []);
  const showPlan = useCallback((id: string) => {
    const item = list.current?.props.data?.find((row) => 'plan' in row && row.plan?.id === id);
    if (item) list.current?.scrollToItem({ item, animated: true });
  }, []);

  // Whoever writes while reading further up is brought down to what they wrote.
  const last = rows[rows.length - 1];
  const ownLastKey = last && 'isMine' in last && last.isMine ? last.key : undefined;
  useEffect(() => {
    if (ownLastKey) showLatest();
  }, [ownLastKey, showLatest]);

  // A browser cannot measure a hidden list, so it has not followed what arrived meanwhile.
  const resume = useEffectEvent(() => !isScrolledBack && showLatest());
  useEffect(() => {
    if (isFocused) resume();
  }, [isFocused]);

  if (rows.length === 0) {
    if (chat.error && !isOffline) {
      return <ErrorState error={chat.error} onRetry={() => void chat.refresh()} />;
    }
    return chat.isLoading && !isOffline ? (
      <Stack padding="lg">
        <Skeleton />
      </Stack>
    ) : (
      <NoMessages isUnknown={isOffline} isCustomer={isCustomer} />
    );
  }

  function renderRow({ item, index }: ListRenderItemInfo<TimelineRow>): ReactElement {
    const before = rows[index - 1];
    const startsDay = !before || localDay(before.sentAt) !== localDay(item.sentAt);
    if ('milestone' in item) {
      return (
        <>
          {startsDay && <DayDivider instant={item.sentAt} />}
          <MilestoneLine milestone={item.milestone} isCustomer={isCustomer} />
        </>
      );
    }
    const isCustomers = item.senderId === consultation.customerId;
    const name = isCustomers ? consultation.customerName : item.senderName;
    return (
      <MessageRow
        consultationId={consultation.id}
        row={item}
        author={name ?? t(isCustomers ? 'chat.customer' : 'chat.consultant')}
        isOurSide={isCustomers === isCustomer}
        startsDay={startsDay}
        startsRun={startsDay || 'milestone' in before || before.senderId !== item.senderId}
        PlanAction={PlanAction}
        onShowPlan={showPlan}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        testID="messages"
        role="log"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={anchoredToLatest}
        keyboardShouldPersistTaps="handled"
        // The list starts at the top of its last row, and a plan card can be taller than the screen.
        onLoad={showLatest}
        onStartReached={() => void chat.loadOlder()}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsScrolledBack(hasLeftLatest(nativeEvent))}
        ListHeaderComponent={
          chat.hasOlder ? (
            <Stack padding="lg">
              {chat.olderError ? (
                <ErrorNotice error={chat.olderError} onRetry={() => void chat.loadOlder()} />
              ) : (
                <Spinner />
              )}
            </Stack>
          ) : null
        }
      />
      {isScrolledBack && (
        <View style={styles.toLatest}>
          <IconButton
            filled
            tone="neutral"
            icon="chevron-double-down"
            label={t('chat.toLatest')}
            onPress={showLatest}
          />
        </View>
      )}
    </View>
  );
}

export const MessageList = memo(MessageListView);

function NoMessages({
  isUnknown,
  isCustomer,
}: {
  isUnknown: boolean;
  isCustomer: boolean;
}): ReactElement {
  const t = useT();
  const prompt = isCustomer ? 'chat.empty.customer' : 'chat.empty.consultant';
  return (
    <EmptyState
      icon="message-text-outline"
      tone="trust"
      title={t(isUnknown ? 'chat.empty.offlineTitle' : 'chat.noMessages')}
      message={t(isUnknown ? 'chat.empty.offline' : prompt)}
    />
  );
}

function keyOf(row: TimelineRow): string {
  return row.key;
}

function kindOf(row: TimelineRow): string {
  if ('milestone' in row) return 'milestone';
  if (row.plan) return 'plan';
  return row.photoUrl || row.hasFile ? 'photo' : 'text';
}

/** From here the list no longer follows new messages, so they arrive out of view. */
function hasLeftLatest({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return below > anchoredToLatest.autoscrollToBottomThreshold * layoutMeasurement.height;
}

const useStyles = makeStyles(({ hairline }) => ({
  frame: { flex: 1, paddingBottom: spacing.xs, borderTopWidth: 1, borderTopColor: hairline },
  toLatest: { position: 'absolute', right: spacing.sm, bottom: spacing.md },
}));
