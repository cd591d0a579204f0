/** Defined by environment.js. */
declare const fastCheck: typeof import('fast-check');

export const fc = fastCheck;
