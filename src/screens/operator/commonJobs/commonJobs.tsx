import type { ReactElement } from 'react';

import { workLook } from '../../../components/booking/WorkTile';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import type { EntryColumn, EntryRowProps, EntryView } from '../entries/EntryListScreen';
import { EntryRow } from '../entries/EntryRow';
import { CommonJobForm } from './CommonJobForm';

export const commonJobs: EntryView<'commonJobs'> = {
  kind: 'commonJobs',
  icon: 'toolbox-outline',
  Row: CommonJobEntryRow,
  Form: CommonJobForm,
  useColumns,
};

function CommonJobEntryRow({ entry, onPress }: EntryRowProps<'commonJobs'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const items = entry.withdrawn.map(format.name).join(', ');
  const look = items
    ? ({ icon: 'eye-off-outline', tone: 'warning' } as const)
    : workLook(entry.jobs);
  return (
    <EntryRow
      {...look}
      title={format.name(entry)}
      subtitle={
        items
          ? `${t('catalogue.commonJobs.hidden')}. ${t('catalogue.commonJobs.withdrawn', { items })}`
          : format.title({ title: null, jobs: entry.jobs })
      }
      price={format.rupiah(entry.totalIdr)}
      active={entry.active}
      onPress={onPress}
    />
  );
}

function useColumns(): EntryColumn<'commonJobs'>[] {
  const t = useT();
  const format = useFormat();
  return [
    { title: t('catalogue.name'), share: 1.5, text: format.name },
    {
      title: t('catalogue.commonJobs.work'),
      share: 1.5,
      text: ({ jobs }) => format.title({ title: null, jobs }),
    },
    {
      title: t('catalogue.commonJobs.price'),
      isFigure: true,
      text: ({ totalIdr }) => format.rupiah(totalIdr),
    },
    {
      title: t('catalogue.commonJobs.hidden'),
      share: 2,
      text: ({ withdrawn }) =>
        withdrawn.length > 0
          ? t('catalogue.commonJobs.withdrawn', { items: withdrawn.map(format.name).join(', ') })
          : null,
    },
  ];
}
