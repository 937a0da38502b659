import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryDrawing } from '#contract';

import { photoLink } from '../../utils/device/photoLink';
import { radius, useTheme } from '../theme';
import { Drawing, PhotoThumb } from '../ui';
import { categoryShapes, drawingSide, type Ink } from './categoryShapes';

const side = 56;

export interface Picture {
  drawing: CategoryDrawing;
  photoUrl?: string | null;
}

/** A material's photo, which opens full size, or else its category's drawing. */
export function MaterialPicture({
  drawing,
  photoUrl,
  name,
}: Picture & { name: string }): ReactElement {
  if (!photoUrl) return <CategoryTile drawing={drawing} />;
  // Keyed, so that a recycled row never shows the photo before.
  return <PhotoThumb key={photoUrl} {...photoLink(photoUrl)} label={name} size={side} />;
}

function CategoryTileView({ drawing }: { drawing: CategoryDrawing }): ReactElement {
  // A newer server may name a drawing that this app does not have.
  const { tone, parts } = drawing in categoryShapes ? categoryShapes[drawing] : categoryShapes.box;
  const { main, soft } = useTheme().tones[tone];
  const inks: Record<Ink, string> = { full: main, half: halfway(main, soft), cut: soft };
  return (
    <View style={[styles.tile, { backgroundColor: soft }]}>
      <Drawing
        shapes={parts.map(([ink, box, corner, turn]) => ({ color: inks[ink], box, corner, turn }))}
        width={drawingSide}
        height={drawingSide}
        scale={side / drawingSide}
      />
    </View>
  );
}

export const CategoryTile = memo(CategoryTileView);

/** Opaque, so that two shapes may overlap without a seam. */
function halfway(...colors: [string, string]): string {
  const channel = (start: number): number =>
    colors.reduce((sum, hex) => sum + parseInt(hex.slice(start, start + 2), 16), 0) >> 1;
  return `rgb(${[1, 3, 5].map(channel).join(', ')})`;
}

const styles = StyleSheet.create({ tile: { borderRadius: radius } });
