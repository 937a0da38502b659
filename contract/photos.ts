/** A photo's link also opens its thumbnail, which is what lists show. */
export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}&size=thumb`;
}
