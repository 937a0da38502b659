import { memo, useState, type ReactElement } from 'react';

import { limits, messageProblem } from '#contract';

import { MessageInput } from '../../../components/chat/MessageInput';
import { IconButton, PhotoSourceDialog, Stack, useToast } from '../../../components/ui';
import { useChatActions } from '../../../store/chat/useChat';
import { useTypedText } from '../../../store/chat/useTypedText';
import { useIsOffline } from '../../../store/session/useSession';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  consultationId: string;
}

function ComposerView({ consultationId }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { sendPhotos } = useChatActions(consultationId);
  const [isChoosing, setIsChoosing] = useState(false);

  function choosePhotos(): void {
    if (isOffline) toast(t('chat.photosNeedConnection'), 'error');
    else setIsChoosing(true);
  }

  return (
    <Stack padding="sm">
      <TextComposer consultationId={consultationId}>
        <IconButton
          icon="camera-plus-outline"
          tone={isOffline ? 'neutral' : 'trust'}
          label={t('common.addPhoto')}
          onPress={choosePhotos}
        />
      </TextComposer>
      <PhotoSourceDialog
        visible={isChoosing}
        limit={limits.photos}
        onPicked={sendPhotos}
        onDismiss={() => setIsChoosing(false)}
      />
    </Stack>
  );
}

export const Composer = memo(ComposerView);

/** Holds the text apart from the rest of the chat, so a keystroke redraws nothing else. */
function TextComposer({
  consultationId,
  children,
}: Props & { children: ReactElement }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { send } = useChatActions(consultationId);
  const [text, setText] = useTypedText(consultationId);
  const [wasEmpty, setWasEmpty] = useState(false);

  function submit(): void {
    const problem = send({ text });
    setWasEmpty(problem === 'MESSAGE_EMPTY');
    if (!problem) setText('');
  }

  function explanation(): string | undefined {
    if (wasEmpty) return t('errors.MESSAGE_EMPTY');
    if (messageProblem({ text }) !== 'MESSAGE_TOO_LONG') return undefined;
    return t('chat.tooLong', {
      length: format.quantity(text.trim().length),
      limit: format.quantity(limits.messageLength),
    });
  }

  return (
    <MessageInput
      text={text}
      onChangeText={(typed) => {
        setWasEmpty(false);
        setText(typed);
      }}
      onSend={submit}
      problem={explanation()}
      leading={children}
    />
  );
}
