import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../utils/i18n';
import { DialogHost } from '../platform/DialogHost';
import { KeyboardAvoider, KeyboardScrollView } from '../platform/keyboard';
import { columnWidth, makeStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { DialogToasts } from './Toast';

const widths = { narrow: 420, usual: 520, wide: 820 };

interface Props {
  visible: boolean;
  title: string;
  /** Called by the close button, Escape, Android's back button and a tap outside. */
  onDismiss: () => void;
  children?: ReactNode;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** No padding around the content, for rows. */
  flush?: boolean;
  /** False when the content is a list that scrolls by itself. The dialog then takes its full height. */
  scroll?: boolean;
  /** Where it is centred. */
  width?: keyof typeof widths;
}

/** A sheet within the thumb's reach on a phone, and a centred dialog on anything wider. */
export function Dialog({
  visible,
  title,
  onDismiss,
  children,
  header,
  footer,
  flush,
  scroll = true,
  width = 'usual',
}: Props): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width >= columnWidth;
  if (!visible) return null;
  const content = !flush && styles.content;
  return (
    <DialogHost label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <KeyboardAvoider homeBar={centred ? 0 : insets.bottom}>
          <View
            style={[
              styles.stage,
              centred && styles.centredStage,
              { paddingTop: insets.top + spacing.xl },
            ]}
          >
            {/* Not a button, so that it is no stop for a keyboard or a screen reader. */}
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={onDismiss}
            />
            <View
              style={[
                styles.sheet,
                centred
                  ? [styles.centredSheet, { width: widths[width] }]
                  : { paddingBottom: insets.bottom },
                !scroll && styles.fill,
              ]}
            >
              <Row style={styles.titleBar}>
                <Text variant="title" role="heading" aria-level={2} grow style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
              </Row>
              {header ? <Stack style={styles.header}>{header}</Stack> : null}
              {scroll ? (
                <Scroller contentStyle={content}>{children}</Scroller>
              ) : (
                <View style={[styles.fill, styles.edges, content]}>{children}</View>
              )}
              {footer ? <Stack padding="lg">{footer}</Stack> : <View style={styles.end} />}
            </View>
          </View>
        </KeyboardAvoider>
      </View>
      <DialogToasts />
    </DialogHost>
  );
}

interface ScrollerProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Its edges show when the content goes on past them, so that a cut-off form does not look whole. */
function Scroller({ contentStyle, children }: ScrollerProps): ReactElement {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  return (
    <KeyboardScrollView
      style={[styles.scroller, styles.edges, needed <= room + 1 && styles.unmarked]}
      contentContainerStyle={contentStyle}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setNeeded(height)}
    >
      {children}
    </KeyboardScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centredStage: { justifyContent: 'center', alignItems: 'center', paddingBottom: spacing.xl },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
    backgroundColor: theme.surface,
  },
  centredSheet: { borderRadius: radius },
  fill: { flex: 1 },
  titleBar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { paddingVertical: spacing.sm },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scroller: { flexGrow: 0 },
  edges: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.hairline },
  unmarked: { borderColor: 'transparent' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  end: { height: spacing.sm },
}));
