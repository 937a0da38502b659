import type { ReactElement } from 'react';

import type { Consultation } from '#contract';

import { Notice, Stack, Text, type ButtonProps } from '../../../components/ui';
import { useTypedText } from '../../../store/chat/useTypedText';
import { useT } from '../../../utils/i18n';
import { Composer } from './Composer';

interface Props {
  consultation: Consultation;
  /** What to offer once the chat is closed. */
  afterClosing?: ButtonProps;
}

export function ChatFooter({ consultation: { id, status }, afterClosing }: Props): ReactElement {
  return status === 'closed' ? (
    <Closed id={id} action={afterClosing} />
  ) : (
    <Composer consultationId={id} />
  );
}

function Closed({ id, action }: { id: string; action?: ButtonProps }): ReactElement {
  const t = useT();
  const [unsent] = useTypedText(id);
  return (
    <Stack padding="md">
      <Notice tone="neutral" icon="lock-outline" message={t('chat.closed')} action={action}>
        {unsent !== '' && (
          <Text variant="small" selectable numberOfLines={4}>
            {t('chat.unsent', { text: unsent })}
          </Text>
        )}
      </Notice>
    </Stack>
  );
}
