import type { ReactElement } from 'react';
import { Image, Modal, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../utils/i18n';
import { spacing } from '../theme';
import { IconButton } from './IconButton';

interface Props {
  uri: string;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({ uri, label, onClose }: Props): ReactElement {
  const t = useT();
  const { top, right } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView maximumZoomScale={4} style={styles.backdrop} contentContainerStyle={styles.fill}>
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={styles.fill}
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
  close: { position: 'absolute' },
});
