/** The server that served this page. */
export const serverUrl: string = window.location.origin;
