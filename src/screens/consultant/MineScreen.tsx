import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { makeStyles, useIsWide } from '../../components/theme';
import { EmptyState } from '../../components/ui';
import { DetailPaneContext } from '../../components/ui/SplitView';
import { useConsultations } from '../../store/queries/consultations';
import { useT } from '../../utils/i18n';
import { useTab } from '../shared/useTab';
import { ChatStrip } from './ChatStrip';
import { ConsultantChat } from './ConsultantChat';
import { MyChats } from './MyChats';
import { useOpenChat } from './useOpenChat';

/** From here the list fits beside the chat and its plan editor. */
const threePanesWidth = 1200;

export function MineScreen(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { params, setParams, pushParams } = useTab<{ id?: string }>();
  const open = useOpenChat();
  const isWide = useIsWide();
  const fitsList = useWindowDimensions().width >= threePanesWidth;
  const hasChats = Boolean(useConsultations().data?.length);
  const { id } = params;
  const leave = useCallback(() => setParams({ id: undefined }), [setParams]);
  const select = useCallback((next: string) => pushParams({ id: next }), [pushParams]);

  // A desk's link opened on a phone, or a window made narrow, still leads to the same chat.
  useFocusEffect(
    useCallback(() => {
      if (isWide || id === undefined) return;
      leave();
      open(id);
    }, [isWide, id, leave, open]),
  );

  if (!isWide) return <MyChats onOpen={open} />;
  const isStrip = id !== undefined && !fitsList;
  return (
    <View style={styles.desk}>
      <View style={[styles.side, isStrip ? styles.strip : styles.list]}>
        {isStrip ? (
          <ChatStrip openId={id} onOpen={select} onShowAll={leave} />
        ) : (
          <MyChats openId={id} onOpen={select} />
        )}
      </View>
      <View style={styles.rest}>
        {id === undefined ? (
          hasChats && (
            <EmptyState
              icon="message-text-outline"
              tone="neutral"
              title={t('chat.mine.pickTitle')}
              message={t('chat.mine.pickMessage')}
            />
          )
        ) : (
          <DetailPaneContext value={!isStrip}>
            <ConsultantChat key={id} id={id} onLeave={leave} />
          </DetailPaneContext>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ ground, hairline }) => ({
  desk: { flex: 1, flexDirection: 'row', backgroundColor: ground },
  side: { borderRightWidth: 1, borderRightColor: hairline },
  list: { width: 300 },
  strip: { width: 72 },
  rest: { flex: 1 },
}));
