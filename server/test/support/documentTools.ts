import {execFileSync, spawnSync} from 'node:child_process';

function isInstalled(program: string, versionFlag: string): boolean {
  return spawnSync(program, [versionFlag]).error === undefined;
}

export const hasPoppler = isInstalled('pdftotext', '-v');
export const hasGdal = isInstalled('ogr2ogr', '--version');

/** Returns the text of each page, with every run of white space as one space. */
export function extractPdfPages(pdf: Buffer): string[] {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: pdf,
    encoding: 'utf8',
  });
  return text
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' '));
}
