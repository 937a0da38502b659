import type { ReactElement } from 'react';
import { View } from 'react-native';

import { photoLink } from '../../utils/device/photoLink';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, spacing } from '../theme';
import { Icon, PhotoThumb, Row, Text } from '../ui';

const photoSize = 208;

const marks = {
  pending: { icon: 'clock-outline', tone: 'neutral' },
  delivered: { icon: 'check', tone: 'trust' },
  refused: { icon: 'alert-circle', tone: 'error' },
} as const;

export interface BubbleMessage {
  isMine: boolean;
  text: string | null;
  photoUrl: string | null;
  sentAt: string;
  state: keyof typeof marks;
}

interface Props {
  message: BubbleMessage;
  /** The first of several in a row from one side, which points at its sender. */
  startsRun: boolean;
}

export function Bubble({ message, startsRun }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { isMine, text, photoUrl, sentAt, state } = message;
  const time = format.time(sentAt);
  return (
    <View
      testID="message"
      style={[
        styles.bubble,
        isMine ? styles.mine : styles.theirs,
        startsRun && (isMine ? styles.myTail : styles.theirTail),
        photoUrl !== null && styles.withPhoto,
      ]}
    >
      {photoUrl !== null && (
        <PhotoThumb {...photoLink(photoUrl)} label={t('chat.photoAt', { time })} size={photoSize} />
      )}
      <Row wrap gap="none" align="flex-end" justify="flex-end" style={styles.words}>
        {text !== null && (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        )}
        <Row gap="xs">
          <Text variant="caption" quiet tabular>
            {state === 'pending' ? t('chat.state.pending') : time}
          </Text>
          {isMine && (
            <View accessible role="img" aria-label={t(`chat.state.${state}`)}>
              <Icon name={marks[state].icon} tone={marks[state].tone} size={16} />
            </View>
          )}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ surface, hairline, tones }) => ({
  bubble: { maxWidth: '85%', padding: spacing.xs, borderRadius: radius, borderWidth: 1 },
  mine: { alignSelf: 'flex-end', borderColor: tones.trust.soft, backgroundColor: tones.trust.soft },
  theirs: { alignSelf: 'flex-start', borderColor: hairline, backgroundColor: surface },
  myTail: { borderTopRightRadius: 0 },
  theirTail: { borderTopLeftRadius: 0 },
  withPhoto: { width: photoSize + 2 * (spacing.xs + 1) },
  words: { columnGap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  text: { flexGrow: 1 },
}));
