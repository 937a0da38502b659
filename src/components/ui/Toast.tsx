import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../platform/keyboard';
import { columnWidth, makeStyles, radius, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const kinds = {
  success: { icon: 'check-circle', shownMs: 3000 },
  error: { icon: 'alert-circle', shownMs: 6000 },
} as const;
/** Leaves the tab bar and the main action in view. */
const bottomClearance = 152;
/** The main action rides on the keyboard, and the tab bar does not. */
const keyboardClearance = 96;

type Kind = keyof typeof kinds;
type ShowToast = (message: string, kind?: Kind) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast needs a ToastProvider above it');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { ground } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const lift = Math.max(bottom + bottomClearance, keyboard + keyboardClearance);
  const [toast, setToast] = useState<{ message: string; kind: Kind }>();
  const show = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), kinds[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.stage, { bottom: lift }]}>
        {toast && (
          <Row style={styles.toast}>
            <Icon name={kinds[toast.kind].icon} size={20} color={ground} />
            <Text variant="label" style={{ color: ground }}>
              {toast.message}
            </Text>
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles((theme) => ({
  stage: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: columnWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius,
    backgroundColor: theme.ink,
  },
}));
