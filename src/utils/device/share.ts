import { Share } from 'react-native';
import { showSheet } from './transitions';
import type { ShareText } from './types';

export const shareText: ShareText = (text) =>
  showSheet(() => Share.share({ message: text })).then(
    ({ action }) => (action === Share.dismissedAction ? 'cancelled' : 'shared'),
    () => 'failed',
  );
