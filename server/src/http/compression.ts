import compression from 'compression';

/** On coordinates, level 3 takes about half the CPU time of the default, 6, for 4% more bytes. */
const GZIP_LEVEL = 3;

export const compressResponse = compression({level: GZIP_LEVEL});
