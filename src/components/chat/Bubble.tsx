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
  /** A photo that is still on the device. Without a `uri`, the device has lost it. */
  upload?: { uri?: string; progress: number };
  isOurSide: boolean;
  /** The first of several in a row from one person, which points at its sender. */
  startsRun: boolean;
}

export function Bubble({ message, upload, isOurSide, startsRun }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { isMine, text, photoUrl, sentAt, state } = message;
  const time = format.time(sentAt);
  const photo = photoUrl === null ? upload?.uri && { uri: upload.uri } : photoLink(photoUrl);
  const percent = Math.round((upload?.progress ?? 0) * 100);
  const waiting = percent > 0 ? t('chat.uploading', { percent }) : t('chat.state.pending');
  return (
    <View
      testID="message"
      style={[
        styles.bubble,
        isMine ? styles.mine : styles.theirs,
        isOurSide ? styles.ourSide : styles.theirSide,
        startsRun && (isOurSide ? styles.ourTail : styles.theirTail),
        Boolean(photo) && styles.withPhoto,
      ]}
    >
      {photo ? (
        <PhotoThumb {...photo} label={t('chat.photoAt', { time })} size={photoSize} />
      ) : null}
      <Row wrap gap="none" align="flex-end" justify="flex-end" style={styles.words}>
        {upload && !photo && <Text quiet>{t('chat.kind.photo')}</Text>}
        {text !== null && (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        )}
        <Row gap="xs">
          <Text variant="caption" quiet tabular>
            {state === 'pending' ? waiting : time}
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
  mine: { borderColor: tones.trust.soft, backgroundColor: tones.trust.soft },
  theirs: { borderColor: hairline, backgroundColor: surface },
  ourSide: { alignSelf: 'flex-end' },
  theirSide: { alignSelf: 'flex-start' },
  ourTail: { borderTopRightRadius: 0 },
  theirTail: { borderTopLeftRadius: 0 },
  withPhoto: { width: photoSize + 2 * (spacing.xs + 1) },
  words: { columnGap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  text: { flexGrow: 1 },
}));
