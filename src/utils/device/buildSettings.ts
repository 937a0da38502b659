// Babel writes these values into the phone bundles: see babel.config.js.
declare const process: { env: { RENOVASI_SERVER_URL?: string; RENOVASI_MAPS_KEY?: string } };

export const configuredServerUrl = process.env.RENOVASI_SERVER_URL;
export const hasMapsKey = Boolean(process.env.RENOVASI_MAPS_KEY);
