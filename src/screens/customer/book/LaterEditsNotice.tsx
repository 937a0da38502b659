import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Button, Notice, Stack, Text } from '../../../components/ui';
import type { DraftPart } from '../../../store/draft/laterEdits';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { newId } from '../../../utils/device/ids';
import { useT } from '../../../utils/i18n';

interface Props {
  order: BookingDetail;
  edits: DraftPart[];
  onOpenOrder: () => void;
}

/** Her submit got through though its reply did not, and she has changed the draft since. */
export function LaterEditsNotice({ order, edits, onOpenOrder }: Props): ReactElement {
  const t = useT();
  const draft = useDraftStore();
  // A plan is booked once, so what she changed can only become a change to its order.
  const canOrderAgain = useDraft(({ plan }) => plan === null);
  return (
    <Notice
      tone="warning"
      title={t('draft.laterEdits.title', { code: order.code })}
      message={t('draft.laterEdits.message')}
      testID="later-edits"
    >
      <Stack gap="none">
        {edits.map((part) => (
          <Text key={part} variant="label">
            {t(`draft.laterEdits.parts.${part}`)}
          </Text>
        ))}
      </Stack>
      <Text variant="small">
        {t(canOrderAgain ? 'draft.laterEdits.hint' : 'draft.laterEdits.planHint')}
      </Text>
      <Button
        compact
        variant="outlined"
        tone="warning"
        label={t('draft.laterEdits.drop')}
        onPress={onOpenOrder}
      />
      {canOrderAgain && (
        <Button
          compact
          variant="outlined"
          tone="warning"
          label={t('draft.laterEdits.keep')}
          onPress={() => draft.update({ id: newId() })}
        />
      )}
    </Notice>
  );
}
