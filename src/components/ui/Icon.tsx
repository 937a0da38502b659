import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { memo, type ReactElement } from 'react';
import { useTheme, type Tone } from '../theme';

/** Write names as whole string literals: the web build keeps only the icons that it finds in the source. */
export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

function IconView({ name, size = 24, tone = 'neutral', color }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      // A button without a label is named after its children, which would include the glyph.
      aria-label=" "
      // A newer server may name an icon or a kind of thing that this release does not have.
      name={name in glyphs ? name : 'shape-outline'}
      size={size}
      color={color ?? tones[tone].main}
      style={{ width: size, lineHeight: size }}
    />
  );
}

/** Always decorative: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(IconView);
