import type { JSONColumnType } from 'kysely';

import type { NormMaterialId, NormTrade, TimeZone, TradeIcon } from '#contract';

export interface EntryColumns {
  id: string;
  name: string;
  active: boolean;
  /** What makes two entries the same. It begins with the name, so lists sort by it. */
  key: string;
  searchText: string;
}

export interface CatalogueTables {
  trades: EntryColumns & {
    nameEn: string | null;
    dayRateIdr: number;
    icon: TradeIcon;
    normTrades: JSONColumnType<NormTrade[]>;
  };
  materials: EntryColumns & {
    nameEn: string | null;
    unit: string;
    priceIdr: number;
    category: string | null;
    normMaterial: NormMaterialId | null;
    unitHolds: number | null;
    /** Its keys before the operator renamed it, by which a supplier's list still finds it. */
    formerKeys: JSONColumnType<string[] | null, string | undefined>;
  };
  packages: EntryColumns & {
    nameEn: string | null;
    description: string;
    descriptionEn: string | null;
    priceIdr: number;
    warrantyDays: number;
    dailyReports: boolean;
  };
  workers: EntryColumns & { tradeId: string; phone: string; city: string };
  cities: EntryColumns & { lat: number; lng: number; timeZone: TimeZone };
}
