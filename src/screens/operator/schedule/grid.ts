import { createContext, useContext } from 'react';

import type { ScheduledJob, ScheduledWorker, TimeOff } from '#contract';

import { makeStyles, spacing, touchTarget } from '../../../components/theme';
import type { Column } from './lines';

/** What every row shares. It changes with the week, the day or the data, and never while scrolling. */
export interface Grid {
  /** Seven at a desk, and one on a phone. */
  columns: Column[];
  jobs: ScheduledJob[];
  openOrder: (job: ScheduledJob) => void;
  openWorker: (worker: ScheduledWorker) => void;
  /** Without dates, for the day that the screen is on, or the first that is not yet worked. */
  markOff: (worker: ScheduledWorker, dates?: TimeOff) => void;
  endTimeOff: (worker: ScheduledWorker, dates: TimeOff) => void;
  /** Finds a stand-in where time off left the job short, and otherwise opens the order. */
  staff: (job: ScheduledJob, dates: TimeOff) => void;
}

export const GridContext = createContext<Grid | null>(null);

export function useGrid(): Grid {
  const grid = useContext(GridContext);
  if (!grid) throw new Error('A row of the schedule needs its grid above it');
  return grid;
}

export const useGridStyles = makeStyles((theme) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: theme.hairline,
    backgroundColor: theme.surface,
  },
  who: { flexDirection: 'row', alignItems: 'center', width: '22%' },
  whoBesideOneDay: { width: '58%' },
  stacked: { flexDirection: 'column' },
  whoAbove: { width: '100%' },
  name: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: touchTarget + spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  days: { flex: 1, flexDirection: 'row' },
  daysBelow: { flexDirection: 'row' },
  day: { flex: 1, borderLeftWidth: 1, borderLeftColor: theme.hairline },
  closed: { backgroundColor: theme.ground },
}));
