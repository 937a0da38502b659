import type { BookingStatus, Language, NextStep, Notification } from '#contract';

/** All that a notification may say, already in its language. No worker's phone is here. */
export interface Figures {
  code: string;
  status: BookingStatus;
  nextStep: NextStep;
  trade: string;
  /** The trade in brackets, where the step is about one of several jobs. */
  job: string;
  crew: string;
  start: string;
  end: string;
  delivery: string;
  total: string;
  amount: string;
  /** This and the next two are empty when they are zero. */
  dueNow: string;
  dueLater: string;
  refund: string;
  note: string;
  rating: number | null;
  hasRefundAccount: boolean;
}

/** Empty sentences are left out. */
export type NoticeText = { kind: Notification['kind'] } & Record<
  Language,
  (figures: Figures) => [title: string, ...sentences: string[]]
>;

export const because = (label: string, note: string): string => note && `${label}: ${note}`;

/** What she has to pay, if anything. Every notice that asks for money ends in these words. */
export const whatIsDue: Record<Language, (figures: Figures) => string> = {
  id({ nextStep, start, dueNow, dueLater }) {
    if (nextStep === 'awaitProofCheck') return '';
    if (nextStep === 'chooseNewDate') {
      return `Tanggal mulainya, ${start}, sudah lewat. Pilih tanggal baru dulu sebelum membayar.`;
    }
    const now = dueNow && `Silakan transfer ${dueNow}, lalu unggah buktinya.`;
    const later = dueLater && `Pelunasan ${dueLater} dibayar setelah pekerjaan selesai.`;
    return `${now} ${later}`.trim();
  },
  en({ nextStep, start, dueNow, dueLater }) {
    if (nextStep === 'awaitProofCheck') return '';
    if (nextStep === 'chooseNewDate') {
      return `Its start date, ${start}, has passed. Please choose a new one before you pay.`;
    }
    const now = dueNow && `Please transfer ${dueNow} and upload the proof.`;
    const later = dueLater && `The balance of ${dueLater} is due when the work is finished.`;
    return `${now} ${later}`.trim();
  },
};
