import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, spacing, useIsWide } from '../theme';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Text } from './Text';

const shownMs = 6000;

interface Props {
  notification: { title: string; body: string } | null | undefined;
  onPress: () => void;
  /** Called by the close button, and by itself after a few seconds. */
  onDismiss: () => void;
}

/** A notification that arrives while the app is open. */
export function NotificationBanner({
  notification,
  onPress,
  onDismiss,
}: Props): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  const expire = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!notification) return undefined;
    const timer = setTimeout(() => expire(), shownMs);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <View style={[styles.stage, isWide && styles.corner, { top: top + spacing.sm }]}>
      <View role="alert" aria-live="polite" testID="notification-banner" style={styles.banner}>
        <ListRow
          icon="bell-ring-outline"
          tone="primary"
          title={notification.title}
          onPress={onPress}
          actions={<IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
        >
          <Text variant="small" quiet numberOfLines={2}>
            {notification.body}
          </Text>
        </ListRow>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  stage: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  corner: { alignItems: 'flex-end' },
  banner: {
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
}));
