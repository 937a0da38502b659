import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { isRepeatedTap } from '../../../components/platform/repeats';
import { makeStyles } from '../../../components/theme';

interface Props extends Pick<
  PressableProps,
  'aria-label' | 'children' | 'onHoverIn' | 'onHoverOut'
> {
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A row has up to nine buttons and is redrawn as it scrolls in, so they do without a ripple. */
export function Cell({ onPress, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...rest}
      role="button"
      // The second half of a double tap on a dialog's button must not land on the grid behind it.
      onPress={(event) => {
        if (!isRepeatedTap(event)) onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = makeStyles((theme) => ({ pressed: { backgroundColor: theme.hairline } }));
