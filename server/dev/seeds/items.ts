import {convertToStereo70} from '@hotar/core';

import type {Pool} from '../../src/database/pool';
import {pushItems} from '../../src/items/push';
import {createItemWrite, createVertices, SANPETRU_FIELDS} from '../itemWrites';
import type {SeededUserIds} from './accounts';

/** Each offset is [north, east] in metres from the preview's starting position. */
function createVerticesAt(...offsets: [number, number][]) {
  const {x70, y70} = convertToStereo70(SANPETRU_FIELDS);
  return createVertices(
    offsets.map(([northM, eastM]) => ({x70: x70 + northM, y70: y70 + eastM})),
  );
}

/** The land north-east of the starting position stays free for measuring. */
export async function seedItems(
  pool: Pool,
  userIds: SeededUserIds,
): Promise<void> {
  await pushItems(pool, userIds.owner, [
    createItemWrite({
      name: 'Lotul de la drum',
      ownerNames: 'Proprietar de test',
      blockNumber: '24',
      plotNumber: '312/5',
      deedAreaM2: 2900,
      vertices: createVerticesAt([-12, -52], [-8, -16], [72, -22], [69, -58]),
    }),
    createItemWrite({
      name: 'Pășunea de sub deal',
      landUse: 'pasture',
      note: 'Hotarul de sud urmează șanțul.',
      visibility: 'public',
      vertices: createVerticesAt(
        [-96, -48],
        [-104, 6],
        [-88, 47],
        [-41, 52],
        [-30, 4],
        [-38, -44],
      ),
    }),
    createItemWrite({
      kind: 'point',
      name: 'Borna de lângă fântână',
      landUse: null,
      vertices: createVerticesAt([-20, 70]),
    }),
  ]);

  const neighborIds = [userIds.neighbor1, userIds.neighbor2, userIds.neighbor3];
  for (const [index, neighborId] of neighborIds.entries()) {
    const shiftM = -36 * (index + 1);
    const southM = -12 - 4 * index;
    const northM = 69 - 3 * index;
    await pushItems(pool, neighborId, [
      createItemWrite({
        name: `Tarla 24, lotul ${index + 6}`,
        visibility: 'public',
        vertices: createVerticesAt(
          [southM - 4, shiftM - 52],
          [southM, shiftM - 16],
          [northM, shiftM - 22],
          [northM - 3, shiftM - 58],
        ),
      }),
    ]);
  }
}
