import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../utils/i18n';
import { KeyboardAvoider } from '../platform/keyboard';
import { columnWidth, makeStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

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
}: Props): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width >= columnWidth;
  if (!visible) return null;
  const content = !flush && styles.content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <KeyboardAvoider>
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
                centred ? styles.centredSheet : { paddingBottom: insets.bottom },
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
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  style={styles.scroller}
                  contentContainerStyle={content}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.fill, content]}>{children}</View>
              )}
              {footer ? <Stack padding="lg">{footer}</Stack> : <View style={styles.end} />}
            </View>
          </View>
        </KeyboardAvoider>
      </View>
    </Modal>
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
  centredSheet: { width: 520, borderRadius: radius },
  fill: { flex: 1 },
  titleBar: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  title: { paddingVertical: spacing.sm },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  end: { height: spacing.sm },
}));
