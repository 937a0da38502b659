import type { ReactElement } from 'react';

import { tradeTone } from '../../../components/booking/tradeTone';
import { IconTile, Row, Stack, Text } from '../../../components/ui';
import type { Tone } from '../../../components/theme';
import { useDraft } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

/** The draft in two lines, under a caption that says why it is shown. */
export function DraftSummary({
  caption,
  tone = 'primary',
}: {
  caption: string;
  tone?: Tone;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const trade = useDraft((draft) => draft.trade);
  const premiumPackage = useDraft((draft) => draft.premiumPackage);
  const workerCount = useDraft((draft) => draft.workerCount);
  const days = useDraft((draft) => draft.days);
  const materialCount = useDraft((draft) => draft.materials.length);
  const counts = [
    t('common.workers', { count: workerCount }),
    t('common.days', { count: days }),
    materialCount > 0 && t('draft.materialCount', { count: materialCount }),
  ];
  const subject = trade ?? premiumPackage;
  return (
    <Row gap="md">
      <IconTile icon={trade?.icon ?? 'hammer-wrench'} tone={trade ? tradeTone[trade.icon] : tone} />
      <Stack gap="none" grow>
        <Text variant="caption" bold tone={tone}>
          {caption}
        </Text>
        {subject && <Text variant="subtitle">{format.name(subject)}</Text>}
        <Text variant="small" quiet>
          {trade ? counts.filter(Boolean).join(' · ') : t('draft.needs.trade')}
        </Text>
      </Stack>
    </Row>
  );
}
