import { useState, type ReactElement } from 'react';

import { ConfirmDialog, Dialog, IconButton, ListRow, Text } from '../../../components/ui';
import { useConsultationAction } from '../../../store/queries/consultations';
import { useT } from '../../../utils/i18n';

export type Ending = 'release' | 'close';

const icons = { release: 'inbox-arrow-up-outline', close: 'lock-outline' } as const;

interface Props {
  consultationId: string;
  /** Shown whole here, since the app bar has one line for it. */
  topic: string;
  endings: readonly Ending[];
  onEnded?: (ending: Ending) => void;
}

/** The ways to end one's part in a chat. Each asks first. */
export function ChatMenu({ consultationId, topic, endings, onEnded }: Props): ReactElement {
  const t = useT();
  const action = useConsultationAction();
  const [shown, setShown] = useState<'menu' | Ending | null>(null);

  function dismiss(): void {
    action.reset();
    setShown(null);
  }

  function end(ending: Ending): void {
    // Success removes this menu, and with it any callback given to `mutate`.
    action.mutateAsync({ id: consultationId, action: ending }).then(
      () => onEnded?.(ending),
      () => undefined,
    );
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('chat.options')} onPress={() => setShown('menu')} />
      <Dialog
        flush
        visible={shown === 'menu'}
        title={t('chat.options')}
        header={<Text quiet>{topic}</Text>}
        onDismiss={dismiss}
      >
        {endings.map((ending) => (
          <ListRow
            key={ending}
            icon={icons[ending]}
            title={t(`chat.${ending}.action`)}
            onPress={() => setShown(ending)}
          />
        ))}
      </Dialog>
      {shown !== null && shown !== 'menu' && (
        <ConfirmDialog
          visible
          needsConnection
          title={t(`chat.${shown}.title`)}
          message={t(`chat.${shown}.message`)}
          confirmLabel={t(`chat.${shown}.action`)}
          loading={action.isPending}
          error={action.error}
          onConfirm={() => end(shown)}
          onDismiss={dismiss}
        />
      )}
    </>
  );
}
