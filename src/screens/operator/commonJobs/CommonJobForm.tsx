import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { issueMessage, jobPictures, laborOf, priceOrder } from '#contract';

import { JobDrawing } from '../../../components/commonJobs/JobDrawing';
import { Card, FormField, Notice, ReceiptLine, useRecordForm } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { useRefusedFields } from '../../shared/useRefusedFields';
import { EntryDialog } from '../entries/EntryDialog';
import type { EntryFormProps } from '../entries/EntryListScreen';
import { PictureField } from '../entries/PictureField';
import { typedCommonJob, typedJobsOf } from './typedCommonJob';
import { UsualJobs, UsualMaterials } from './workFields';

export function CommonJobForm({ entry, onClose }: EntryFormProps<'commonJobs'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const refused = useRefusedFields();
  const values = {
    name: entry?.name ?? '',
    nameEn: entry?.nameEn ?? '',
    otherWords: entry?.otherWords ?? '',
    picture: entry?.picture ?? 'toolbox',
    jobs: typedJobsOf(entry),
    materials: entry?.materials ?? [],
  };
  // A stepper that refuses what was typed says so itself, and still holds its last good number.
  const schema = typedCommonJob.refine(() => !refused.hasAny, issueMessage('INVALID'));
  const form = useRecordForm(schema, values);
  const { control } = form;
  const picture = useController({ control, name: 'picture' }).field;
  const jobs = useController({ control, name: 'jobs' });
  const materials = useController({ control, name: 'materials' }).field;
  const { totalIdr } = priceOrder({
    jobs: jobs.field.value.map(({ trade, ...job }) => ({
      laborIdr: trade ? laborOf({ ...job, trade }) : 0,
    })),
    materials: materials.value,
  });
  const facts = {
    [t('catalogue.nameEn')]: values.nameEn,
    [t('catalogue.commonJobs.otherWords')]: values.otherWords,
    [t('catalogue.commonJobs.picture')]: t(`catalogue.commonJobs.pictures.${values.picture}`),
    [t('catalogue.commonJobs.work')]: entry?.jobs
      .map((job) => `${format.name(job.trade)}: ${format.labour(job)}`)
      .join(', '),
    [t('catalogue.commonJobs.materials')]: values.materials
      .map((line) => `${format.name(line)} × ${format.quantity(line.quantity)}`)
      .join(', '),
  };
  const items = entry?.withdrawn.map(format.name).join(', ');

  return (
    <EntryDialog kind="commonJobs" entry={entry} form={form} facts={facts} onClose={onClose}>
      {items ? (
        <Notice
          tone="warning"
          title={t('catalogue.commonJobs.hidden')}
          message={`${t('catalogue.commonJobs.withdrawn', { items })}. ${t('catalogue.commonJobs.mend')}`}
        />
      ) : null}
      <FormField
        control={control}
        name="name"
        label={t('catalogue.name')}
        hint={t('catalogue.commonJobs.nameHint')}
        autoFocus={!entry}
      />
      <FormField control={control} name="nameEn" label={t('catalogue.nameEn')} optional />
      <UsualJobs
        jobs={jobs.field.value}
        tradeError={issueText(jobs.fieldState.error?.message)}
        onChange={jobs.field.onChange}
        onValidChange={refused.report}
      />
      <UsualMaterials
        lines={materials.value}
        onChange={materials.onChange}
        onValidChange={refused.report}
      />
      <Card>
        <ReceiptLine
          label={t('catalogue.commonJobs.price')}
          detail={t('catalogue.commonJobs.priceHint')}
          value={format.rupiah(totalIdr)}
          testID="whole-price"
        />
      </Card>
      <FormField
        control={control}
        name="otherWords"
        label={t('catalogue.commonJobs.otherWords')}
        hint={t('catalogue.commonJobs.otherWordsHint')}
        multiline
        optional
      />
      <PictureField
        label={t('catalogue.commonJobs.picture')}
        width="33.33%"
        options={jobPictures.map((value) => ({
          value,
          label: t(`catalogue.commonJobs.pictures.${value}`),
          picture: <JobDrawing picture={value} height={64} />,
        }))}
        value={picture.value}
        onChange={picture.onChange}
      />
    </EntryDialog>
  );
}
