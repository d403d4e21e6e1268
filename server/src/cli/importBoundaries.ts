import {readFile} from 'node:fs/promises';

import {
  BOUNDARY_SOURCE,
  downloadBoundaryFile,
  parseBoundaryFile,
} from '../cities/boundaryFile';
import {importBoundaries} from '../cities/importBoundaries';
import {OperatorError, resolveArgumentPath} from '../command';
import {runDatabaseCommand} from '../database/command';

function loadBoundaryFile(filePath: string | undefined): Promise<Buffer> {
  if (filePath === undefined) {
    console.log(`Downloading ${BOUNDARY_SOURCE.url}`);
    return downloadBoundaryFile();
  }
  return readFile(resolveArgumentPath(filePath)).catch((error: Error) => {
    throw new OperatorError(`Cannot read the boundary file: ${error.message}`);
  });
}

await runDatabaseCommand(async pool => {
  const boundaries = parseBoundaryFile(await loadBoundaryFile(process.argv[2]));
  const {changedItemCount} = await importBoundaries(
    pool,
    boundaries,
    importedCount =>
      console.log(`${importedCount} of ${boundaries.length} boundaries`),
  );
  console.log(
    `Imported ${boundaries.length} cities and updated the city of ${changedItemCount} items.`,
  );
});
