import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ConfirmDialog, PhotoSourceDialog, PhotoThumb, useToast } from '../../../components/ui';
import { useSendProof } from '../../../store/queries/orders';
import type { LocalFile } from '../../../utils/device/types';
import { useT } from '../../../utils/i18n';

/** How much of the window's height the preview takes. */
const previewShare = 0.48;

interface Props {
  orderId: string;
  isPicking: boolean;
  onPickingEnd: () => void;
}

/** Picks a proof, and shows it before it goes, since a sent one cannot be taken back. */
export function ProofDialog({ orderId, isPicking, onPickingEnd }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const sending = useSendProof(orderId);
  const { height } = useWindowDimensions();
  const [photo, setPhoto] = useState<LocalFile>();

  function close(): void {
    setPhoto(undefined);
    sending.reset();
  }

  function finish(): void {
    close();
    toast(t('orders.proof.sent'));
  }

  if (!photo) {
    return (
      <PhotoSourceDialog
        visible={isPicking}
        limit={1}
        onPicked={([picked]) => setPhoto(picked)}
        onDismiss={onPickingEnd}
      />
    );
  }
  return (
    <ConfirmDialog
      visible
      needsConnection
      title={t('orders.proof.title')}
      message={t('orders.proof.check')}
      confirmLabel={t('orders.proof.send')}
      loading={sending.isPending}
      error={sending.error}
      onConfirm={() => sending.mutate(photo, { onSuccess: finish })}
      onDismiss={close}
    >
      <PhotoThumb
        uri={photo.uri}
        label={t('orders.proof.preview')}
        fit="contain"
        style={{ width: '100%', height: height * previewShare }}
      />
    </ConfirmDialog>
  );
}
