import { useEffect, useRef } from 'react';
import type { Position } from '../../utils/device/types';
import type { PinMapProps } from './types';

// About two metres. A map rounds its centre to a pixel, and that is not the user moving it.
const samePlaceDegrees = 0.00002;

function isSamePlace(a: Position, b: Position): boolean {
  return Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lng - b.lng)) < samePlaceDegrees;
}

/**
 * Keeps a map and its `centre` in step without either echoing the other. `moveMap` is undefined
 * until the map is ready. Returns what the map calls when it comes to rest.
 */
export function usePinPosition(
  { centre: { lat, lng }, onMove }: PinMapProps,
  moveMap: ((position: Position) => void) | undefined,
): (position: Position) => void {
  const shown = useRef({ lat, lng });

  useEffect(() => {
    if (!moveMap || isSamePlace(shown.current, { lat, lng })) return;
    shown.current = { lat, lng };
    moveMap({ lat, lng });
  }, [lat, lng, moveMap]);

  return (position) => {
    if (!moveMap || isSamePlace(shown.current, position)) return;
    shown.current = position;
    onMove(position);
  };
}
