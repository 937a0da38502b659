/** These draw nothing. They fetch what the next step opens on, while she is still on this one. */
import { joinedTradeIdsOf } from '../../../store/draft/draftJobs';
import { useDraft } from '../../../store/draft/useDraft';
import { useAddresses } from '../../../store/queries/addresses';
import { useCategories, useMaterials, useSettings } from '../../../store/queries/catalogue';

export function BookJobAhead(): null {
  useAddresses();
  useSettings();
  return null;
}

export function MaterialsAhead(): null {
  useCategories();
  useMaterials({ suits: useDraft(joinedTradeIdsOf) });
  return null;
}
