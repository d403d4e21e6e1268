import type {ExportItem, Language} from '@hotar/core';
import {Piscina} from 'piscina';

import type {Logger} from '../logger';
import type {PdfInput} from './pdf/renderPdf';

export interface DocumentRenderer {
  renderPdf(input: PdfInput): Promise<Buffer>;
  renderSketchPng(input: {
    item: ExportItem;
    language: Language;
  }): Promise<Buffer>;
  close(): Promise<void>;
}

/** An idle thread exits and returns its memory. */
const IDLE_TIMEOUT_MS = 60_000;
const TASK_TIMEOUT_MS = 60_000;
/** A small heap is collected early. Consecutive PDFs of 2,000 vertices need about 120 MB. */
const HEAP_LIMITS = {maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 6};

/** The worker is beside this module: built in dist/, or as source that needs a TypeScript loader. */
const WORKER = import.meta.url.endsWith('.ts')
  ? {
      url: new URL('pdfWorker.ts', import.meta.url),
      execArgv: [
        '--preserve-symlinks',
        '--import',
        new URL('../../scripts/registerTsx.js', import.meta.url).href,
      ],
    }
  : {url: new URL('pdfWorker.js', import.meta.url), execArgv: []};

/** Renders on a worker thread, so that a large parcel does not block the event loop. */
export function createDocumentRenderer(logger: Logger): DocumentRenderer {
  const pool = new Piscina<unknown, Uint8Array>({
    execArgv: WORKER.execArgv,
    resourceLimits: HEAP_LIMITS,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  pool.on('error', err => logger.error({err}, 'Document worker failed'));

  async function runTask(name: string, input: unknown): Promise<Buffer> {
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    return Buffer.from(
      await pool.run(input, {filename: WORKER.url.href, name, signal}),
    );
  }

  return {
    renderPdf: input => runTask('renderPdf', input),
    renderSketchPng: input => runTask('renderSketchPng', input),
    close: () => pool.destroy(),
  };
}
