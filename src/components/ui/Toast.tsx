import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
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

interface Toast {
  message: string;
  kind: Kind;
  /** The dialogs that were open when it was raised. A later one covers it. */
  over: readonly string[];
}

interface Staging {
  toast?: Toast;
  /** The open dialog that shows it. */
  front?: string;
  setDialogs: Dispatch<SetStateAction<string[]>>;
}

const StagingContext = createContext<Staging>({ setDialogs: () => {} });
const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast needs a ToastProvider above it');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const [dialogs, setDialogs] = useState<string[]>([]);
  const open = useRef(dialogs);
  useEffect(() => {
    open.current = dialogs;
  }, [dialogs]);
  const show = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind, over: open.current }),
    [],
  );
  const front = toast?.over.filter((id) => dialogs.includes(id)).at(-1);
  const staging = useMemo(() => ({ toast, front, setDialogs }), [toast, front]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), kinds[toast.kind].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <StagingContext value={staging}>
        {children}
        <Stage toast={front ? undefined : toast} />
      </StagingContext>
    </ToastContext>
  );
}

/** A dialog covers everything outside it, so it shows the toasts that are raised while it is in front. */
export function DialogToasts(): ReactElement {
  const id = useId();
  const { toast, front, setDialogs } = useContext(StagingContext);
  useEffect(() => {
    setDialogs((dialogs) => [...dialogs, id]);
    return () => setDialogs((dialogs) => dialogs.filter((other) => other !== id));
  }, [id, setDialogs]);
  return <Stage toast={front === id ? toast : undefined} />;
}

function Stage({ toast }: { toast: Toast | undefined }): ReactElement {
  const styles = useStyles();
  const { ground } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const lift = Math.max(bottom + bottomClearance, keyboard + keyboardClearance);
  return (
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
