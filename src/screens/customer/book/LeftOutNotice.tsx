import type { ReactElement } from 'react';

import { Notice, Stack, Text } from '../../../components/ui';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

/** Names what did not make it into the draft, and why. */
export function LeftOutNotice(): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const store = useDraftStore();
  const leftOut = useDraft((draft) => draft.leftOut);
  if (leftOut.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('draft.leftOut.title')}
      message={t('draft.leftOut.message')}
      action={{
        variant: 'outlined',
        label: t('draft.review.noted'),
        onPress: () => store.update({ leftOut: [] }),
      }}
      testID="left-out"
    >
      {[...new Set(leftOut.map(({ reason }) => reason))].map((reason) => (
        <Stack key={reason} gap="none">
          <Text variant="small">{t(`draft.leftOut.${reason}`)}</Text>
          <Text variant="label">
            {leftOut
              .filter((item) => item.reason === reason)
              .map(format.name)
              .join('\n')}
          </Text>
        </Stack>
      ))}
    </Notice>
  );
}
