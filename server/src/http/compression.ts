import compression from 'compression';

/** On coordinates, level 3 takes about half the CPU time of the default, 6, for 4% more bytes. */
const GZIP_LEVEL = 3;

/** A smaller body fits the first TCP flight, so compressing it saves no round trip. */
const MIN_COMPRESSED_BYTES = 8 * 1024;

/** Each output chunk costs a round trip to the thread pool; a viewport fits in one or two. */
const GZIP_CHUNK_BYTES = 64 * 1024;

export const compressResponse = compression({
  chunkSize: GZIP_CHUNK_BYTES,
  level: GZIP_LEVEL,
  threshold: MIN_COMPRESSED_BYTES,
});
