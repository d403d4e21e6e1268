import {statSync} from 'node:fs';
import {readFile} from 'node:fs/promises';

import {parseBoundaryFile} from '../src/cities/boundaryFile';
import {importBoundaries} from '../src/cities/importBoundaries';
import {createApproximateBoundaries} from './approximateBoundaries';
import type {Template} from './databases';
import {hasReferenceData, resolveReferencePath} from './referenceData';

export const BOUNDARY_FILE = 'boundaries/ro_admin_lau_polygon.topojson';

const APPROXIMATE_BOUNDARIES_TEMPLATE: Template = {
  name: 'hotar_template_approximate_boundaries',
  async populate(pool) {
    await importBoundaries(pool, await createApproximateBoundaries(pool));
  },
};

/** A template with the real boundaries when REFERENCE_DATA_DIR is set, and with approximate ones otherwise. */
export function getBoundariesTemplate(): Template {
  if (!hasReferenceData) {
    return APPROXIMATE_BOUNDARIES_TEMPLATE;
  }
  const filePath = resolveReferencePath(BOUNDARY_FILE);
  return {
    name: 'hotar_template_real_boundaries',
    version: String(statSync(filePath).size),
    async populate(pool) {
      await importBoundaries(pool, parseBoundaryFile(await readFile(filePath)));
    },
  };
}
