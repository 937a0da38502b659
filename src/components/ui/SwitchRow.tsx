import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fullRadius, makeStyles } from '../theme';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. Its track is only drawn, since a control may not hold another. */
export function SwitchRow({ value, onChange, disabled, ...content }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[rowStyles.row, disabled && rowStyles.disabled]}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={value ? styles.thumbOn : styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ outline, tones }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: fullRadius,
    borderWidth: 2,
    borderColor: outline,
    backgroundColor: tones.neutral.soft,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: tones.primary.main,
    backgroundColor: tones.primary.main,
  },
  thumb: { width: 16, height: 16, margin: 6, borderRadius: fullRadius, backgroundColor: outline },
  thumbOn: {
    width: 24,
    height: 24,
    margin: 2,
    borderRadius: fullRadius,
    backgroundColor: tones.primary.onMain,
  },
}));
