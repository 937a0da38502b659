/** A photo's link also opens its thumbnail, which is what lists show. */
export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}&size=thumb`;
}

/** Which photo a link opens. Links to the same photo differ from day to day. */
export function photoPath(photoUrl: string): string {
  return photoUrl.replace(/\?.*/, '');
}

export function hasLinkExpired(photoUrl: string, now: number): boolean {
  return Number(/[?&]expires=(\d+)/.exec(photoUrl)?.[1]) * 1000 <= now;
}

export interface Size {
  width: number;
  height: number;
}

/** The same shape in at most this many pixels. A bound on its sides would ruin a long receipt. */
export function fitArea({ width, height }: Size, pixels: number): Size {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  const scaled = (side: number): number => Math.max(1, Math.floor(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
