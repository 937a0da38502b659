import { useEffect, useState, type ReactElement } from 'react';
import { Image, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../utils/i18n';
import { DialogHost } from '../platform/DialogHost';
import { columnWidth, spacing } from '../theme';
import { IconButton } from './IconButton';
import { unzoomed } from './photoZoom';
import { Row } from './Row';
import { usePinch } from './usePinch';

interface Props {
  uri: string;
  label: string;
  onClose: () => void;
}

/** Longer than any phone's screen. Shown whole, such a receipt would be too narrow to read. */
const longRatio = 1 / 2.5;
/** The button's zoom, for a mouse or one hand. */
const closeUp = { ...unzoomed, scale: 2.5 };

function useAspectRatio(uri: string): number {
  const [ratio, setRatio] = useState(1);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setRatio(width / height),
      () => undefined,
    );
  }, [uri]);
  return ratio;
}

export function PhotoViewer({ uri, label, onClose }: Props): ReactElement {
  const t = useT();
  const { top, right } = useSafeAreaInsets();
  const aspectRatio = useAspectRatio(uri);
  const isLong = aspectRatio < longRatio;
  const [zoom, setZoom] = useState(unzoomed);
  const pinch = usePinch(zoom, setZoom);
  const isZoomed = zoom.scale > 1;
  const scrolls = isLong && !isZoomed;
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <DialogHost label={label} onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View {...pinch} style={styles.backdrop}>
        <View testID="photo-zoom" style={[styles.fill, { transform }]}>
          <ScrollView
            // In a browser, page.css leaves its touches to the app by this name.
            id={scrolls ? 'photo-scrolling' : 'photo-still'}
            scrollEnabled={scrolls}
            tabIndex={isLong ? 0 : undefined}
            contentContainerStyle={!isLong && styles.fill}
          >
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={isLong ? [styles.long, { aspectRatio }] : styles.fill}
            />
          </ScrollView>
        </View>
      </View>
      <Row style={[styles.buttons, { top: top + spacing.md, right: right + spacing.md }]}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          filled
          tone="neutral"
          label={t(isZoomed ? 'pickers.zoomOut' : 'pickers.zoomIn')}
          onPress={() => setZoom(isZoomed ? unzoomed : closeUp)}
        />
        <IconButton
          icon="close"
          filled
          tone="neutral"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
    </DialogHost>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  fill: { flex: 1 },
  long: { width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  buttons: { position: 'absolute' },
});
