/** How work finds its place among a draft's jobs: picked by hand, or laid out from a room. */
import {
  ownWorks,
  readRoom,
  roomJobs,
  tradeFor,
  workNorms,
  type NormTrade,
  type OwnWorkId,
  type RoomJob,
  type Trade,
  type TypedRoom,
  type WorkNormId,
} from '#contract';

import { moved } from '../../utils/lists';
import {
  blankJob,
  blankOwnFigure,
  blankWorkItem,
  type DraftJob,
  type PlanDraft,
  type Typed,
} from './planDraft';

export type Work = { normId: WorkNormId } | { ownWorkId: OwnWorkId };

export function normOf(work: Work): { name: string; nameEn: string; trade: NormTrade } {
  return 'normId' in work ? workNorms[work.normId] : ownWorks[work.ownWorkId];
}

export function hasWork({ workItems, ownFigures }: DraftJob): boolean {
  return workItems.length + ownFigures.length > 0;
}

export const isUnused = (job: DraftJob): boolean => job.tradeId === null && !hasWork(job);

/** A plan always has a job to fill in. */
export const orBlank = (jobs: DraftJob[]): DraftJob[] => (jobs.length > 0 ? jobs : [blankJob()]);

export function jobWithWork(job: DraftJob, work: Work): DraftJob {
  return 'normId' in work
    ? { ...job, workItems: [...job.workItems, blankWorkItem(work.normId)] }
    : { ...job, ownFigures: [...job.ownFigures, blankOwnFigure(work.ownWorkId)] };
}

/** Each piece of work joins the last job of its trade, or starts one. */
export function withWork(
  jobs: readonly DraftJob[],
  picked: readonly Work[],
  trades: readonly Trade[],
): DraftJob[] {
  const next = [...jobs];
  for (const work of picked) {
    const normTrade = normOf(work).trade;
    const tradeId = tradeFor(normTrade, trades)?.id ?? null;
    const isItsTrade = (job: DraftJob): boolean =>
      tradeId === null
        ? [...job.workItems, ...job.ownFigures].some((one) => normOf(one).trade === normTrade)
        : job.tradeId === tradeId;
    const home = next.filter(isItsTrade).pop() ?? next.find(isUnused);
    const job = home ?? blankJob();
    next[home ? next.indexOf(home) : next.length] = jobWithWork(
      { ...job, tradeId: job.tradeId ?? tradeId },
      work,
    );
  }
  return next;
}

export function withJobMoved(jobs: readonly DraftJob[], key: string, by: -1 | 1): DraftJob[] {
  return moved(
    jobs,
    jobs.findIndex((job) => job.key === key),
    by,
  );
}

export const isFromRoom = ({ roomJob }: DraftJob): boolean => roomJob !== null;

/**
 * A room's jobs appear once it has its size, and follow that size from then on. Another template
 * takes their place. Jobs that were added by hand stay.
 */
export function withRoom(
  draft: PlanDraft,
  room: TypedRoom,
  trades: readonly Trade[],
  typed: Typed,
): Pick<PlanDraft, 'room' | 'jobs'> {
  const isSameTemplate = room.template === draft.room.template;
  const kept = draft.jobs.filter((job) => isSameTemplate || !isFromRoom(job));
  const measured = readRoom(room).room;
  if (!measured) return { room, jobs: orBlank(kept) };

  const template = roomJobs(measured);
  const jobs = kept.some(isFromRoom)
    ? kept
    : [
        ...template.map((job, index) => laidOut(job, index, trades)),
        ...kept.filter((job) => !isUnused(job)),
      ];
  return { room, jobs: jobs.map((job) => sized(job, template, typed)) };
}

function laidOut(
  { normTrade, alongside, waitDays, items, ownFigures }: RoomJob,
  roomJob: number,
  trades: readonly Trade[],
): DraftJob {
  return {
    ...blankJob(),
    tradeId: tradeFor(normTrade, trades)?.id ?? null,
    roomJob,
    alongside,
    waitDays,
    workItems: items.map(({ normId }) => ({ ...blankWorkItem(normId), followsRoom: true })),
    ownFigures: ownFigures.map(({ ownWorkId }) => ({
      ...blankOwnFigure(ownWorkId),
      followsRoom: true,
    })),
  };
}

/** The size that the room gives this work in that job, if it has it. */
export function sizeIn(job: RoomJob | undefined, work: Work): number | undefined {
  const all = job ? [...job.items, ...job.ownFigures] : [];
  return all.find((one) => normOf(one) === normOf(work))?.amount;
}

function sized(job: DraftJob, template: readonly RoomJob[], typed: Typed): DraftJob {
  const source = job.roomJob === null ? undefined : template[job.roomJob];
  function resized<Item extends Work & { followsRoom: boolean; amount: string }>(work: Item): Item {
    const size = work.followsRoom ? sizeIn(source, work) : undefined;
    return size === undefined ? work : { ...work, amount: typed(size) };
  }
  return { ...job, workItems: job.workItems.map(resized), ownFigures: job.ownFigures.map(resized) };
}
