import {OperatorError, runCommand} from '../command';
import {buildRoutingTiles} from '../routing/tiles';

await runCommand(async () => {
  const roadsFile = process.argv[2];
  const tilesDirectory = process.env.ROUTING_TILES_DIR;
  if (!roadsFile || !tilesDirectory) {
    throw new OperatorError(
      'Usage: ROUTING_TILES_DIR=DIRECTORY npm run import:roads -- FILE.osm.pbf',
    );
  }
  await buildRoutingTiles(roadsFile, tilesDirectory, console.log);
  console.log(
    `Built routing tiles in ${tilesDirectory}. Restart the servers to use them.`,
  );
});
