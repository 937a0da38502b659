import type { NormMaterialId, NormTrade } from '../normLinks';

export interface WorkNorm {
  /** The work item's number in the standard. */
  item: string;
  name: string;
  nameEn: string;
  unit: 'm2' | 'm' | 'm3' | 'titik' | 'buah';
  trade: NormTrade;
  /** Person-days for one unit of the work item. */
  labour: Record<'helper' | 'tradesperson' | 'lead' | 'foreman', number>;
  /**
   * What one unit of the work item uses, in each norm material's own unit. A fixture counts as one,
   * whatever the standard adds for its fittings: 1.2 washbasins would be bought as two.
   */
  materials: Partial<Record<NormMaterialId, number>>;
}
