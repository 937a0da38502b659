import type { Language } from '#contract';

export type OperatorNotice = Record<Language, { title: string; body: string }>;

export function movedNotice(who: string, name: string, from: string, to: string): OperatorNotice {
  return {
    en: {
      title: 'Account moved to a new number',
      body: `${who} moved the account of ${name} from ${from} to ${to}.`,
    },
    id: {
      title: 'Akun dipindahkan ke nomor baru',
      body: `${who} memindahkan akun ${name} dari ${from} ke ${to}.`,
    },
  };
}

export function blockedNotice(who: string, name: string, cancelled: number): OperatorNotice {
  return {
    en: {
      title: 'Customer blocked',
      body: `${who} blocked ${name}. Unpaid orders cancelled: ${cancelled}.`,
    },
    id: {
      title: 'Pelanggan diblokir',
      body: `${who} memblokir ${name}. Pesanan belum dibayar yang dibatalkan: ${cancelled}.`,
    },
  };
}
