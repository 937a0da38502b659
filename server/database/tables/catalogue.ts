import type { JSONColumnType } from 'kysely';

import type { CategoryDrawing, NormMaterialId, NormTrade, TimeZone, TradeIcon } from '#contract';

export interface EntryColumns {
  id: string;
  name: string;
  active: boolean;
  /** What makes two entries the same. It begins with the name, so lists sort by it. */
  key: string;
  searchText: string;
}

interface TranslatedColumns extends EntryColumns {
  nameEn: string | null;
  /** What lists sort by in English. */
  keyEn: string;
}

export interface CatalogueTables {
  trades: TranslatedColumns & {
    position: number;
    dayRateIdr: number;
    icon: TradeIcon;
    normTrades: JSONColumnType<NormTrade[]>;
  };
  materials: TranslatedColumns & {
    searchWords: string;
    photoId: string | null;
    unit: string;
    priceIdr: number;
    category: string | null;
    normMaterial: NormMaterialId | null;
    unitHolds: number | null;
    /** Its keys before the operator renamed it, by which a supplier's list still finds it. */
    formerKeys: JSONColumnType<string[] | null, string | undefined>;
  };
  categories: {
    name: string;
    nameEn: string | null;
    drawing: CategoryDrawing;
    tradeIds: JSONColumnType<string[]>;
  };
  packages: TranslatedColumns & {
    description: string;
    descriptionEn: string | null;
    priceIdr: number;
    warrantyDays: number;
    dailyReports: boolean;
  };
  workers: EntryColumns & { tradeId: string; phone: string; city: string };
  cities: EntryColumns & { lat: number; lng: number; timeZone: TimeZone };
}
