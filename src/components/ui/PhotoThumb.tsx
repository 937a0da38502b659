import { useContext, useState, type ReactElement } from 'react';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius } from '../theme';
import { Icon } from './Icon';
import { OfflineContext } from './offline';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

export const thumbSize = 88;

interface Props {
  /** The full-size photo, fetched only when it is opened. */
  uri: string;
  thumbnailUri?: string;
  label: string;
  size?: number;
  /** `contain` shows the whole photo, as a payment proof needs. */
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A small photo that opens full size. An icon shows behind it until it has loaded. */
export function PhotoThumb({
  uri,
  thumbnailUri = uri,
  label,
  size = thumbSize,
  fit = 'cover',
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isOffline = useContext(OfflineContext);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setOpen(true)}
        style={[styles.frame, { width: size, height: size }, style]}
      >
        <Icon name="image-outline" />
        <Image
          // One that failed is fetched again when the connection returns.
          key={String(hasFailed && isOffline)}
          aria-hidden
          onError={() => setHasFailed(true)}
          source={{ uri: thumbnailUri }}
          resizeMode={fit}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {open && <PhotoViewer uri={uri} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ hairline, tones }) => ({
  frame: {
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: hairline,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
    backgroundColor: tones.neutral.soft,
  },
}));
