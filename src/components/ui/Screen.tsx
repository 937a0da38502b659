import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoider, KeyboardScrollView } from '../platform/keyboard';
import type { Scroller } from '../platform/types';
import { columnWidth, makeStyles, spacing, useIsWide } from '../theme';
import { AppBar, type AppBarProps } from './AppBar';
import { OfflineBanner } from './OfflineBanner';
import { ScrollerContext } from './ScrollHere';
import { DetailPaneContext } from './SplitView';
import { Stack } from './Stack';

interface Props extends Partial<AppBarProps> {
  children: ReactNode;
  /** Fixed under the app bar: a step indicator, a search field, filters. */
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard: usually an `ActionBar`. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. It then fills the screen, without padding. */
  scroll?: boolean;
  /** Uses the whole width instead of one centred column. */
  fullWidth?: boolean;
  /** When this changes, the content returns to its top. */
  resetKey?: string;
  testID?: string;
}

export function Screen({
  title,
  children,
  header,
  footer,
  scroll = true,
  fullWidth,
  resetKey,
  testID,
  ...appBar
}: Props): ReactElement {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const scroller = useRef<Scroller>(null);
  const keepScroller = useCallback((view: Scroller | null) => void (scroller.current = view), []);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  const isDetailPane = useContext(DetailPaneContext);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  // A tab bar already clears the home indicator; the rail of a wide window does not.
  const paddingBottom = useIsWide() || !inTabs ? bottom : 0;
  const column = fullWidth ? undefined : styles.column;
  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoider homeBar={paddingBottom}>
        <View style={column}>{title !== undefined && <AppBar title={title} {...appBar} />}</View>
        {!isDetailPane && <OfflineBanner />}
        {header ? <Stack style={[column, styles.header]}>{header}</Stack> : null}
        {scroll ? (
          <KeyboardScrollView
            ref={keepScroller}
            style={[styles.scroller, isScrolled && styles.scrolled]}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            contentContainerStyle={[
              column,
              styles.content,
              !footer && { paddingBottom: paddingBottom + spacing.xl },
            ]}
          >
            <ScrollerContext value={scroller}>{children}</ScrollerContext>
          </KeyboardScrollView>
        ) : (
          <View style={[styles.fill, column, !footer && { paddingBottom }]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom }]}>
            <View style={column}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.ground },
  fill: { flex: 1 },
  scroller: { borderTopWidth: 1, borderTopColor: 'transparent' },
  scrolled: { borderTopColor: theme.hairline },
  column: { width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: { borderTopWidth: 1, borderTopColor: theme.hairline, backgroundColor: theme.surface },
}));
