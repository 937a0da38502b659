import { useCallback } from 'react';

import type { Material } from '#contract';

import type { Picture } from '../../components/booking/MaterialPicture';
import { useCategories } from '../../store/queries/catalogue';

/** Gives what to show for a material. One that is not known yet gets the plain drawing. */
export function useMaterialPictures(): (material: Material | undefined) => Picture {
  const categories = useCategories().data;
  return useCallback(
    (material) => ({
      drawing: categories?.find(({ name }) => name === material?.category)?.drawing ?? 'box',
      photoUrl: material?.photoUrl,
    }),
    [categories],
  );
}
