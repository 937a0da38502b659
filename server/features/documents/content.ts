/** What the papers of a plan and of an order have in common. */
import {
  formatAmount,
  formatRupiah,
  inLanguage,
  laborOf,
  lineTotalIdr,
  type DepositTerms,
  type Language,
  type MaterialLine,
  type PackageTerms,
  type PlannedJob,
  type Price,
} from '#contract';

import { present, type Group, type Note, type Sum } from './paper';
import { texts } from './texts';

interface Content<Job> extends Price {
  title: string | null;
  jobs: Job[];
  materials: MaterialLine[];
  premiumPackage: PackageTerms | null;
}

function nameOf(
  { name, nameEn }: { name: string; nameEn: string | null },
  language: Language,
): string {
  return inLanguage(name, nameEn, language);
}

export function titleOf({ title, jobs }: Content<PlannedJob>, language: Language): string {
  return title ?? [...new Set(jobs.map(({ trade }) => nameOf(trade, language)))].join(', ');
}

export function groupsOf<Job extends PlannedJob>(
  { jobs, materials, premiumPackage: premium, premiumIdr }: Content<Job>,
  language: Language,
  detailOf: (job: Job) => string,
): Group[] {
  const text = texts[language];
  return present<Group>(
    {
      title: text.labour,
      items: jobs.map((job) => ({
        label: nameOf(job.trade, language),
        detail: detailOf(job),
        quantity: text.crew(job.workerCount, job.days),
        unitPriceIdr: laborOf(job) === job.laborIdr ? job.trade.dayRateIdr : null,
        amountIdr: job.laborIdr,
      })),
    },
    materials.length > 0 && {
      title: text.materials,
      items: materials.map((line) => ({
        label: nameOf(line, language),
        quantity: formatAmount(line.quantity, line.unit, language),
        unitPriceIdr: line.unitPriceIdr,
        amountIdr: lineTotalIdr(line),
      })),
    },
    premium && {
      title: text.premium,
      items: [
        {
          label: nameOf(premium, language),
          detail: inLanguage(premium.description, premium.descriptionEn, language),
          quantity: '1',
          unitPriceIdr: premiumIdr,
          amountIdr: premiumIdr,
        },
      ],
    },
  );
}

export function priceSums(content: Content<PlannedJob>, language: Language): Sum[] {
  const text = texts[language];
  return present<Sum>(
    { label: text.labour, amountIdr: content.laborIdr },
    content.materials.length > 0 && { label: text.materials, amountIdr: content.materialsIdr },
    content.premiumPackage && { label: text.premium, amountIdr: content.premiumIdr },
    { label: text.fee, amountIdr: content.serviceFeeIdr },
    { label: text.total, amountIdr: content.totalIdr, isTotal: true },
  );
}

export function termsNote(
  totalIdr: number,
  { depositPercent, depositIdr }: DepositTerms,
  language: Language,
): Note {
  const { terms: title, payAtOnce, payDeposit } = texts[language];
  if (depositPercent === null || depositIdr === null) return { title, text: payAtOnce };
  const rupiah = (amountIdr: number): string => formatRupiah(amountIdr, language);
  return {
    title,
    text: payDeposit(depositPercent, rupiah(depositIdr), rupiah(totalIdr - depositIdr)),
  };
}

/** Nothing, where none of its lines applies. */
export function noteOf(
  title: string,
  ...lines: (string | false | null | undefined)[]
): Note | null {
  const text = present(...lines).join('\n');
  return text ? { title, text } : null;
}
