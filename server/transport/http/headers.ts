/** Sent with every answer. Nothing here needs HTTPS, so a trial on plain HTTP works too. */
export const securityHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  // Tile servers ask for a Referer. Other sites learn only the origin.
  'referrer-policy': 'strict-origin-when-cross-origin',
  'x-content-type-options': 'nosniff',
};

export const httpsOnlyHeaders = { 'strict-transport-security': 'max-age=31536000' };

export function webAppPolicy(mapTileUrl: string): string {
  const tileHost = new URL(mapTileUrl).origin.replace('{s}', '*');
  return [
    "default-src 'self'",
    // React Native for Web and Leaflet write their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // A chosen photo is shown and read from the browser's memory before it is uploaded.
    `img-src 'self' blob: data: ${tileHost}`,
    "connect-src 'self' blob: data:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
