/** South, north, west and east. Coarse: they hold every town, and a little of the neighbours. */
const regions = [
  [-11.1, 1.22, 97, 141.1], // Up to Batam, short of Singapore
  [1.22, 6.1, 94.9, 100.25], // Aceh and North Sumatra
  [1.22, 2.18, 100.25, 102.5], // The coast of Riau
  [1.22, 4.9, 105.5, 109.9], // Anambas, Natuna and Sambas
  [1.22, 4.4, 114.5, 118.7], // North Kalimantan
  [1.22, 5.6, 120.7, 129], // North Sulawesi and North Maluku
] as const;

/** Enough to catch a lost minus sign, swapped numbers or a pin dragged abroad. */
export function isInIndonesia({ lat, lng }: { lat: number; lng: number }): boolean {
  return regions.some(
    ([south, north, west, east]) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}
