import { useState, type ReactElement } from 'react';

import { foldText, type CrewOption, type JobDetail } from '#contract';

import {
  Card,
  ChoiceRow,
  Notice,
  Pill,
  QueryState,
  Row,
  SearchField,
  Stack,
  Text,
} from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { formatDayRuns } from '../../../../utils/format/dayRuns';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { AverageRating } from '../../workers/AverageRating';
import { isFree, type CrewChoice } from './useCrewChoice';

const searchableFrom = 9;
const rowsShown = 40;

interface Props {
  job: JobDetail;
  crew: CrewChoice;
}

export function CrewPicker({ job, crew }: Props): ReactElement {
  const t = useT();
  const chosen = crew.idsOf(job).length;
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <Text variant="subtitle">{t('board.crew.title')}</Text>
        <CrewCount job={job} crew={crew} />
      </Row>
      <QueryState query={crew.options}>
        {(options) =>
          options.length > 0 ? <Roster job={job} crew={crew} options={options} /> : <NoRoster />
        }
      </QueryState>
      {chosen > 0 && chosen < job.workerCount && (
        <Notice tone="warning" message={t('board.crew.fewer')} />
      )}
    </Stack>
  );
}

export function CrewCount({ job, crew }: Props): ReactElement {
  const t = useT();
  const count = { assigned: crew.idsOf(job).length, wanted: job.workerCount };
  return (
    <Text
      variant="label"
      role="status"
      tone={count.assigned === count.wanted ? 'success' : 'warning'}
    >
      {t('board.crew.chosen', count)}
    </Text>
  );
}

function Roster({ job, crew, options }: Props & { options: CrewOption[] }): ReactElement {
  const t = useT();
  const [search, setSearch] = useState('');

  function rank(option: CrewOption): number {
    if (job.assignedWorkerIds.includes(option.id)) return 0;
    if (option.isAskedFor) return 1;
    if (!isFree(option)) return 4;
    return option.isFromAnotherCity ? 3 : 2;
  }

  const matches = options
    .filter(({ name, city }) => foldText(`${name} ${city}`).includes(foldText(search)))
    .sort((a, b) => rank(a) - rank(b));
  const shown = matches.filter(
    ({ id }, index) => index < rowsShown || crew.idsOf(job).includes(id),
  );

  return (
    <>
      {!options.some(isFree) && <Notice tone="warning" message={t('board.crew.noneFree')} />}
      {options.length >= searchableFrom && (
        <SearchField label={t('board.crew.search')} value={search} onChangeText={setSearch} />
      )}
      {shown.length > 0 ? (
        <Card list>
          {shown.map((option) => (
            <WorkerRow key={option.id} option={option} job={job} crew={crew} />
          ))}
        </Card>
      ) : (
        <Text quiet>{t('common.noMatches')}</Text>
      )}
      {matches.length > shown.length && (
        <Text variant="small" quiet>
          {t('board.crew.more', { more: matches.length - shown.length })}
        </Text>
      )}
    </>
  );
}

function WorkerRow({ option, job, crew }: Props & { option: CrewOption }): ReactElement {
  const t = useT();
  const format = useFormat();
  const checked = crew.idsOf(job).includes(option.id);
  const { city, isFromAnotherCity, daysOff, rating } = option;
  return (
    <ChoiceRow
      kind="checkbox"
      title={option.name}
      checked={checked}
      disabled={!checked && !isFree(option)}
      onPress={() => crew.toggle(job, option)}
    >
      {option.isAskedFor && (
        <Pill icon="account-heart-outline" tone="trust" label={t('board.crew.askedFor')} />
      )}
      {rating && <AverageRating rating={rating} />}
      {isFree(option) && (
        <Text variant="small" tone={isFromAnotherCity ? 'warning' : 'success'}>
          {t(isFromAnotherCity ? 'board.crew.freeElsewhere' : 'board.crew.free', { city })}
        </Text>
      )}
      {daysOff.length > 0 && (
        <Text variant="small" tone={checked ? 'error' : undefined}>
          {t('board.crew.off', { dates: formatDayRuns(daysOff, format) })}
        </Text>
      )}
      {option.busyWith.map(({ code, startDate, endDate, isRunningOver }) => (
        <Text key={code + startDate} variant="small" tone={checked ? 'error' : undefined}>
          {isRunningOver
            ? t('board.crew.runningOver', { code, end: format.date(endDate) })
            : t('board.crew.busy', { code, dates: format.dateRange(startDate, endDate) })}
        </Text>
      ))}
    </ChoiceRow>
  );
}

function NoRoster(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="warning"
      message={t('board.crew.noRoster')}
      action={{
        label: t('board.setup.step.workers'),
        onPress: () =>
          navigation.popTo('Tabs', { screen: 'Catalogue', params: { kind: 'workers' } }),
      }}
    />
  );
}
