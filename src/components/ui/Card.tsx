import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, spacing, useTheme, type Space, type Tone } from '../theme';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  tone?: Tone;
  selected?: boolean;
  /** For rows: no padding, and a hairline between children. */
  list?: boolean;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  onPress,
  tone,
  selected,
  list,
  gap = 'md',
  style,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    !list && { padding: spacing.lg, gap: spacing[gap] },
    tone && { backgroundColor: tones[tone].soft, borderColor: tones[tone].soft },
    selected && { borderColor: tones[tone ?? 'primary'].main },
    style,
  ];
  const content = list ? withDividers(children) : children;
  return onPress ? (
    <Touchable onPress={onPress} style={look} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={look} testID={testID}>
      {content}
    </View>
  );
}

function withDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

const useStyles = makeStyles((theme) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.surface,
  },
}));
