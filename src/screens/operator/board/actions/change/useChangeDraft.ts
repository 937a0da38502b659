import { useState } from 'react';

import {
  summed,
  type BookingDetail,
  type CalendarDate,
  type ChangeInput,
  type JobState,
  type MaterialLine,
} from '#contract';

import { newId } from '../../../../../utils/device/ids';
import { moved } from '../../../../../utils/lists';
import {
  blankEditedJob,
  editedJobOf,
  jobInputOf,
  quantityOf,
  wantedLineOf,
  type EditedJob,
} from '../../../../../utils/orderParts';

export interface DraftJob extends EditedJob {
  id: string;
  /** `new` for one that the order does not have. */
  state: JobState | 'new';

  isDropped?: boolean;
}

export interface ChangeDraft {
  startDate: CalendarDate;
  setStartDate: (date: CalendarDate) => void;
  jobs: DraftJob[];
  addJob: () => void;
  editJob: (id: string, edit: Partial<DraftJob>) => void;
  moveUp: (id: string) => void;
  /** One for each material. One that is dropped stays, at zero. */
  lines: MaterialLine[];
  setLine: (line: MaterialLine) => void;
  isEdited: boolean;
  /** Null while a new job has no trade. */
  input: ChangeInput | null;
}

/** Holds only the operator's edits, so that whatever she has not touched follows the live order. */
export function useChangeDraft(booking: BookingDetail): ChangeDraft {
  const [startDate, setStartDate] = useState<CalendarDate>();
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const [jobEdits, setJobEdits] = useState<Record<string, Partial<DraftJob>>>({});
  const [sequence, setSequence] = useState<string[]>([]);
  const [lineEdits, setLineEdits] = useState<Record<string, MaterialLine>>({});

  const placeOf = ({ id }: DraftJob): number =>
    sequence.includes(id) ? sequence.indexOf(id) : sequence.length;
  const jobs = [
    ...booking.jobs.map((job): DraftJob => ({ id: job.id, state: job.state, ...editedJobOf(job) })),
    ...addedIds.map((id): DraftJob => ({ ...blankEditedJob, id, state: 'new' })),
  ]
    .map((job) => ({ ...job, ...jobEdits[job.id] }))
    .filter(({ state, isDropped }) => !(state === 'new' && isDropped))
    .sort((a, b) => placeOf(a) - placeOf(b));

  const ordered = new Map(summed(booking.materials).map((line) => [line.materialId, line]));
  const lines = [...new Map([...ordered, ...Object.entries(lineEdits)]).values()].filter(
    ({ materialId, quantity }) => quantity > 0 || ordered.has(materialId),
  );

  const kept = jobs.filter(({ isDropped }) => !isDropped);
  const wantedJobs = kept.flatMap(({ id, state, trade, ...job }) =>
    trade ? { ...(state !== 'new' && { id }), ...jobInputOf({ ...job, tradeId: trade.id }) } : [],
  );
  const materials = lines
    .filter(({ quantity }) => quantity > 0)
    .map((line) => (ordered.has(line.materialId) ? quantityOf(line) : wantedLineOf(line)));

  return {
    startDate: startDate ?? booking.startDate,
    setStartDate,
    jobs,
    addJob: () => setAddedIds([...addedIds, newId()]),
    editJob: (id, edit) => setJobEdits((all) => ({ ...all, [id]: { ...all[id], ...edit } })),
    moveUp(id) {
      const ids = jobs.map((job) => job.id);
      setSequence(moved(ids, ids.indexOf(id), -1));
    },
    lines,
    setLine: (line) => setLineEdits((all) => ({ ...all, [line.materialId]: line })),
    isEdited:
      startDate !== undefined ||
      [addedIds, jobEdits, sequence, lineEdits].some((edits) => Object.keys(edits).length > 0),
    input: wantedJobs.length === kept.length ? { startDate, jobs: wantedJobs, materials } : null,
  };
}
