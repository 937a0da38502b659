/** From a sent plan back to a draft, on whichever device. */
import {
  roomJobs,
  typedRoomOf,
  type EstimatorCatalogue,
  type MaterialLine,
  type MeasuredJob,
  type MeasuredWorkItem,
  type Plan,
  type PlannedJob,
  type RoomJob,
} from '#contract';

import { measuredAs } from '../../utils/measuredAs';
import { sizeIn, type Work } from './draftJobs';
import {
  blankDraft,
  blankJob,
  blankOwnFigure,
  blankWorkItem,
  type DraftJob,
  type PlanDraft,
  type Typed,
  type TypedWorkItem,
} from './planDraft';
import { figuresOf } from './planFigures';

/** Whatever differs from the estimate of its measurements was set by hand, and stays so. */
export function reopenPlan(plan: Plan, catalogue: EstimatorCatalogue, typed: Typed): PlanDraft {
  const measured = measuredDraft(plan, typed);
  const following = figuresOf(measured, catalogue);
  const withCrews = measured.jobs.map((job, index) => {
    const workerCount = plan.jobs[index]?.workerCount ?? null;
    const isUsual = !job.earlierPersonDays && workerCount === following.jobs[index]?.workerCount;
    return { ...job, workerCount: isUsual ? null : workerCount };
  });
  const { jobs, lines } = figuresOf({ ...measured, jobs: withCrews }, catalogue);
  const isIn = (others: readonly MaterialLine[], { materialId }: MaterialLine): boolean =>
    others.some((other) => other.materialId === materialId);
  const isEstimated = ({ materialId, quantity }: MaterialLine): boolean =>
    lines.some((line) => line.materialId === materialId && line.estimated === quantity);

  return {
    ...measured,
    jobs: jobs.map(({ job, estimatedDays }, index) => {
      const days = plan.jobs[index]?.days ?? null;
      return { ...job, days: days === estimatedDays ? null : days };
    }),
    materials: [
      ...plan.materials.filter((line) => !isEstimated(line)),
      ...lines
        .filter((line) => !isIn(plan.materials, line))
        .map((line) => ({ ...line, quantity: 0 })),
    ],
  };
}

function measuredDraft(plan: Plan, typed: Typed): PlanDraft {
  const { title, notes, measurements } = plan;
  const room = measurements?.room ?? null;
  const template = room ? roomJobs(room) : [];
  const jobs = plan.jobs.map((job, index) =>
    measuredJob(job, measuredAs(job, measurements?.jobs[index]), template, typed),
  );
  return {
    ...blankDraft(),
    title,
    room: typedRoomOf(room, typed),
    jobs,
    earlierMaterials: earlierMaterialsOf(plan, jobs),
    notes: notes || null,
  };
}

function earlierMaterialsOf({ materials, measurements }: Plan, jobs: DraftJob[]): MaterialLine[] {
  const listed = materials.filter(({ isCustom }) => !isCustom);
  if (jobs.every(({ workItems }) => workItems.length === 0)) return listed;
  return listed.flatMap((line) => {
    const earlier = measurements?.earlierMaterials?.find(
      ({ materialId }) => materialId === line.materialId,
    );
    return earlier ? { ...line, quantity: earlier.quantity } : [];
  });
}

function measuredJob(
  { tradeId, workerCount, days, alongside, waitDays }: PlannedJob,
  measured: MeasuredJob | undefined,
  template: readonly RoomJob[],
  typed: Typed,
): DraftJob {
  const { items = [], ownFigures = [], earlierPersonDays = 0 } = measured ?? {};
  const all = [...items, ...ownFigures];
  const isSizedBy = (job: RoomJob | undefined, work: Work & { amount: number }): boolean =>
    sizeIn(job, work) === work.amount;
  // A trade can come twice in a room, so the job is the one that has most of this work.
  const shared = template.map((job) => all.filter((work) => sizeIn(job, work)).length);
  const roomJob = shared.indexOf(Math.max(1, ...shared));
  const source = template[roomJob];

  return {
    ...blankJob(),
    tradeId,
    alongside,
    waitDays,
    roomJob: source ? roomJob : null,
    workItems: items.map((item) => ({
      ...typedItem(item, typed),
      followsRoom: !item.sides && isSizedBy(source, item),
    })),
    ownFigures: ownFigures.map((figure) => ({
      ...blankOwnFigure(figure.ownWorkId),
      amount: typed(figure.amount),
      personDays: typed(figure.personDays),
      followsRoom: isSizedBy(source, figure),
    })),
    earlierPersonDays: all.length > 0 ? earlierPersonDays : workerCount * days,
  };
}

function typedItem({ normId, amount, sides }: MeasuredWorkItem, typed: Typed): TypedWorkItem {
  const item = blankWorkItem(normId);
  if (!sides) return { ...item, amount: typed(amount) };
  return {
    ...item,
    bySides: true,
    length: typed(sides.length),
    height: typed(sides.height),
    openings: sides.openings ? typed(sides.openings) : '',
  };
}
