import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  onPress?: () => void;
  /** A value, pill or badge at the end. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** Buttons at the end. They sit outside the row's own press area. */
  actions?: ReactNode;
  testID?: string;
}

export function ListRow({ onPress, trailing, actions, testID, ...content }: Props): ReactElement {
  const hasActions = Boolean(actions);
  const look = [rowStyles.row, styles.main, hasActions && styles.beforeActions];
  const body = (
    <>
      <RowContent {...content} />
      {trailing ?? (onPress && !hasActions && <Icon name="chevron-right" />)}
    </>
  );
  return (
    <Row gap="none" testID={testID}>
      {onPress ? (
        <Touchable onPress={onPress} style={look}>
          {body}
        </Touchable>
      ) : (
        <View style={look}>{body}</View>
      )}
      {hasActions && (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  beforeActions: { paddingRight: spacing.sm },
  actions: { paddingRight: spacing.sm },
});
