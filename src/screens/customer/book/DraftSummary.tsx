import type { ReactElement } from 'react';

import { WorkTile } from '../../../components/booking/WorkTile';
import { JobDrawing } from '../../../components/commonJobs/JobDrawing';
import { IconTile, Row, Stack, Text } from '../../../components/ui';
import { useHasLargeText, type Tone } from '../../../components/theme';
import { titleOf } from '../../../store/draft/draft';
import { plannedJobsOf } from '../../../store/draft/draftJobs';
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
  const title = useDraft(titleOf);
  const jobs = plannedJobsOf({ jobs: useDraft((draft) => draft.jobs) });
  const premiumPackage = useDraft((draft) => draft.premiumPackage);
  const materialCount = useDraft((draft) => draft.materials.length);
  const picture = useDraft(({ origin }) => origin?.picture);
  const hasLargeText = useHasLargeText();
  const [first, ...later] = jobs;
  const counts = [
    first && later.length === 0 ? format.crew(first) : t('jobs.count', { count: jobs.length }),
    materialCount > 0 && t('draft.materialCount', { count: materialCount }),
  ];
  const subject = first
    ? format.title({ title, jobs })
    : premiumPackage && format.name(premiumPackage);

  function tile(): ReactElement {
    if (picture && !hasLargeText) return <JobDrawing picture={picture} width={72} height={60} />;
    return first ? <WorkTile jobs={jobs} /> : <IconTile icon="hammer-wrench" tone={tone} />;
  }

  return (
    <Row gap="md">
      {tile()}
      <Stack gap="none" grow>
        <Text variant="caption" bold tone={tone}>
          {caption}
        </Text>
        {subject && <Text variant="subtitle">{subject}</Text>}
        <Text variant="small" quiet>
          {first ? counts.filter(Boolean).join(' · ') : t('draft.needs.trade')}
        </Text>
      </Stack>
    </Row>
  );
}
