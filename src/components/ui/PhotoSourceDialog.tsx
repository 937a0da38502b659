import { useState, type ReactElement } from 'react';
import { pickPhotos, type PhotoSource, type PhotosResult } from '../../utils/device/photos';
import type { LocalFile } from '../../utils/device/types';
import { useT } from '../../utils/i18n';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';
import { Notice } from './Notice';

const problemKeys = {
  cameraUnavailable: 'common.cameraUnavailable',
  tooLarge: 'common.photoTooLarge',
  unreadable: 'common.photoUnreadable',
  pdf: 'pickers.isPdf',
  heic: 'pickers.isHeic',
} as const;

type Problem = Extract<PhotosResult, { status: keyof typeof problemKeys }> & { name?: string };

interface Props {
  visible: boolean;
  /** How many photos may still be added. */
  limit: number;
  onPicked: (photos: LocalFile[]) => void;
  /** Also called after photos were picked. */
  onDismiss: () => void;
}

/** Camera or library. It stays open under the system's picker, to say what went wrong. */
export function PhotoSourceDialog({ visible, limit, onPicked, onDismiss }: Props): ReactElement {
  const t = useT();
  const [problem, setProblem] = useState<Problem>();

  function close(): void {
    setProblem(undefined);
    onDismiss();
  }

  async function pick(source: PhotoSource): Promise<void> {
    const result = await pickPhotos(source, limit);
    if (result.status === 'picked') {
      close();
      onPicked(result.photos);
    } else if (result.status !== 'cancelled') {
      setProblem(result);
    }
  }

  return (
    <Dialog
      flush
      visible={visible}
      title={t('common.addPhoto')}
      onDismiss={close}
      header={
        problem && (
          <Notice
            tone="error"
            message={t(problemKeys[problem.status], { name: problem.name ?? '' })}
          />
        )
      }
    >
      {problem?.status !== 'cameraUnavailable' && (
        <ListRow
          icon="camera-outline"
          tone="primary"
          title={t('common.takePhoto')}
          onPress={() => void pick('camera')}
        />
      )}
      <ListRow
        icon="image-multiple-outline"
        tone="primary"
        title={t('common.chooseFromLibrary')}
        onPress={() => void pick('library')}
      />
    </Dialog>
  );
}
