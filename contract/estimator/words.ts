import { inLanguage } from '../names';
import { formatNumber } from '../numbers';
import type { Language } from '../schemas/accounts';
import type { Measurements } from '../schemas/measurements';
import type { AskedRoom } from '../schemas/room';
import { unitInLanguage } from '../units';
import type { NormMaterial } from './normLinks';
import { ownWorks } from './ownWorks';
import { isRoomTemplate, roomTemplates } from './rooms';
import { workingDecimals } from './rounding';
import { workNorms, type WorkNorm } from './workNorms';

type Unit = WorkNorm['unit'] | NormMaterial['unit'];

const ownFigureMark = { id: 'perkiraan konsultan', en: 'consultant’s own figure' };
const sideNames = {
  length: { id: 'panjang', en: 'length' },
  width: { id: 'lebar', en: 'width' },
  height: { id: 'tinggi', en: 'height' },
};

export function unitName(unit: Unit, language: Language, quantity = 0): string {
  return unitInLanguage(unit.replace('2', '²').replace('3', '³'), language, quantity);
}

export function inUnits(value: number, unit: Unit, language: Language): string {
  return `${formatNumber(value, language, workingDecimals)} ${unitName(unit, language, value)}`;
}

/** `Kamar mandi, 2 × 2,5 m, tinggi 3 m`, with as much of the size as is known. */
export function roomInWords(room: AskedRoom, language: Language): string {
  const { template, length, width } = room;
  const kind = isRoomTemplate(template) && roomTemplates[template];
  const side = (which: keyof typeof sideNames): string | undefined =>
    room[which] === undefined
      ? undefined
      : `${sideNames[which][language]} ${inUnits(room[which], 'm', language)}`;
  const floor =
    length && width
      ? `${formatNumber(length, language, workingDecimals)} × ${inUnits(width, 'm', language)}`
      : (side('length') ?? side('width'));
  return [kind && inLanguage(kind.name, kind.nameEn, language), floor, side('height')]
    .filter(Boolean)
    .join(', ');
}

export interface MeasurementsInWords {
  room: string | null;
  /** In the order of the plan's jobs. */
  jobs: { tradeId: string; lines: string[] }[];
}

/** Sizes are stored as numbers, and said in the reader's language. */
export function measurementsInWords(
  { room, jobs }: Measurements,
  language: Language,
): MeasurementsInWords {
  return {
    room: room && roomInWords(room, language),
    jobs: jobs.map(({ tradeId, items, ownFigures }) => ({
      tradeId,
      lines: [
        ...ownFigures
          .flatMap(({ ownWorkId, amount }) => sized(ownWorks[ownWorkId], amount, language))
          .map((line) => `${line} (${ownFigureMark[language]})`),
        ...items.flatMap(({ normId, amount }) => sized(workNorms[normId], amount, language)),
      ],
    })),
  };
}

/** Work that only a newer server knows has no line. */
function sized(
  work: Pick<WorkNorm, 'name' | 'nameEn' | 'unit'> | undefined,
  amount: number,
  language: Language,
): string[] {
  if (!work) return [];
  return [
    `${inLanguage(work.name, work.nameEn, language)}: ${inUnits(amount, work.unit, language)}`,
  ];
}
