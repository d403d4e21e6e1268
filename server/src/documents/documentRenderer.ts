import path from 'node:path';
import type {ExportItem, Language} from '@hotar/core';
import {Piscina} from 'piscina';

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

// The worker is beside this module both as source (.ts) and in dist/ (.js).
const WORKER_URL = new URL(
  `./pdfWorker${path.extname(import.meta.url)}`,
  import.meta.url,
);

/** Renders on a worker thread, so that a large parcel does not block the event loop. */
export function createDocumentRenderer(): DocumentRenderer {
  const pool = new Piscina<unknown, Uint8Array>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  const runTask = async (name: string, input: unknown) =>
    Buffer.from(await pool.run(input, {name}));
  return {
    renderPdf: input => runTask('renderPdf', input),
    renderSketchPng: input => runTask('renderSketchPng', input),
    close: () => pool.destroy(),
  };
}
