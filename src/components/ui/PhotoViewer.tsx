import { useEffect, useState, type ReactElement } from 'react';
import { Image, Modal, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../utils/i18n';
import { columnWidth, spacing } from '../theme';
import { IconButton } from './IconButton';

interface Props {
  uri: string;
  label: string;
  onClose: () => void;
}

/** Longer than any phone's screen. Shown whole, such a receipt would be too narrow to read. */
const longRatio = 1 / 2.5;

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView
        maximumZoomScale={4}
        style={styles.backdrop}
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
      <View style={[styles.close, { top: top + spacing.md, right: right + spacing.md }]}>
        <IconButton
          icon="close"
          filled
          tone="neutral"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'black' },
  fill: { flex: 1 },
  long: { width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  close: { position: 'absolute' },
});
