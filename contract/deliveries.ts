/** When an order's materials come. What was ordered at first is one delivery, and each change adds another. */
import type { BookingStatus } from './bookingProcess';
import type { CalendarDate } from './calendar';
import { inHundredths, lineTotalIdr, summed } from './pricing';
import { firstDeliveryId, type Delivery, type DeliveryLine } from './schemas/deliveries';
import type { MaterialLine } from './schemas/job';

/** Today and the six days after it. */
export const deliveryDaysListed = 7;

/** What cannot be worked out about one delivery. */
export interface DeliveryNote {
  /** The day on which its change was accepted. */
  addedOn?: CalendarDate;
  /** As an operator set it. */
  date?: CalendarDate;
  /** With its own copy of the lines, since a later change may lower the order's. */
  delivered?: { on: CalendarDate; lines: DeliveryLine[] };
  /** The work began before deliveries were recorded. */
  isUntracked?: true;
}

/** By the delivery's id. */
export type DeliveryNotes = Partial<Record<string, DeliveryNote>>;

export interface OrderWithMaterials {
  status: BookingStatus;
  jobs: readonly { workDays: readonly CalendarDate[] }[];
  materials: readonly MaterialLine[];
  deliveryNotes: DeliveryNotes | null;
}

export type PlannedDelivery = Omit<Delivery, 'allowedActions'>;

/** Materials are bought once the order is paid, and until it is over. */
export function isSupplied(status: BookingStatus): boolean {
  return status === 'paid' || status === 'in_progress';
}

/** Earliest first. Before confirmation there are none, and an order that is over keeps only what came. */
export function deliveriesOf(order: OrderWithMaterials, today: CalendarDate): PlannedDelivery[] {
  const { status, materials } = order;
  const deliveryNotes = order.deliveryNotes ?? {};
  const workDays = order.jobs.flatMap((job) => job.workDays).sort();
  const ids = new Set([
    firstDeliveryId,
    ...materials.map(deliveryIdOf),
    ...Object.keys(deliveryNotes),
  ]);

  const deliveries = [...ids].flatMap((id): PlannedDelivery[] => {
    const { addedOn = '', date: setDate, delivered, isUntracked } = deliveryNotes[id] ?? {};
    const date = setDate ?? workDays.find((day) => day > addedOn) ?? addedOn;
    const state = isUntracked ? null : waitingState(status, date < today);
    if (!state && !delivered) return [];
    const lines = materials.filter((line) => deliveryIdOf(line) === id).map(withoutPrice);
    const planned = { id, date, isDateSet: setDate !== undefined };

    if (delivered) {
      const brought = delivered.lines.map((line) => withSurplus(line, lines));
      return [{ ...planned, state: 'delivered', deliveredOn: delivered.on, lines: brought }];
    }
    return state && lines.length > 0 ? [{ ...planned, state, deliveredOn: null, lines }] : [];
  });
  return deliveries.sort(byDate);
}

/** What she is charged for the materials that have come. */
export function deliveredIdr({
  materials,
  deliveryNotes,
}: Pick<OrderWithMaterials, 'materials' | 'deliveryNotes'>): number {
  return materials
    .filter((line) => deliveryNotes?.[deliveryIdOf(line)]?.delivered)
    .reduce((sum, line) => sum + lineTotalIdr(line), 0);
}

export function byDate(one: { date: CalendarDate }, other: { date: CalendarDate }): number {
  return Date.parse(one.date) - Date.parse(other.date);
}

function deliveryIdOf({ changeId }: MaterialLine): string {
  return changeId ?? firstDeliveryId;
}

function withoutPrice({
  unitPriceIdr: _price,
  changeId: _change,
  ...line
}: MaterialLine): DeliveryLine {
  return line;
}

function waitingState(status: BookingStatus, hasPassed: boolean): Delivery['state'] | null {
  if (isSupplied(status)) return hasPassed ? 'overdue' : 'due';
  return status === 'confirmed' ? 'awaitingPayment' : null;
}

function withSurplus(line: DeliveryLine, ordered: DeliveryLine[]): DeliveryLine {
  const kept = ordered.find(({ materialId }) => materialId === line.materialId)?.quantity ?? 0;
  const surplus = inHundredths(line.quantity - kept);
  return surplus > 0 ? { ...line, surplus } : line;
}

/** Sums what has not come yet. A line that staff wrote has an id of its own on each order, so it goes by its name. */
export function linesToBuy(deliveries: readonly PlannedDelivery[]): DeliveryLine[] {
  const folded = (text: string): string => text.toLowerCase().replace(/\s+/g, ' ');
  const lines = deliveries
    .filter(({ state }) => state !== 'delivered')
    .flatMap((delivery) => delivery.lines);
  return summed(lines, ({ isCustom, name, materialId, unit }) =>
    [isCustom ? folded(name) : materialId, folded(unit)].join('\n'),
  );
}
