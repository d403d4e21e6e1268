import {parseCoordinateText} from './coordinateText';
import {createPointList} from './pointList';

const [A, B, C, D] = [
  '330000 590000',
  '330000 590050',
  '330040 590050',
  '330040 590000',
];
const createList = (...rows: string[]) =>
  createPointList(parseCoordinateText(rows.join('\n')).points);

describe('createPointList', () => {
  it('drops a closing point and measures the ring', () => {
    const {points, areaM2} = createList(A, B, C, D, A);
    expect([points.length, areaM2]).toEqual([4, 2000]);
  });

  it.each([[[A]], [[A, B]], [[A, B, D, C]]])(
    'keeps %j as separate points',
    rows => {
      const {points, areaM2} = createList(...rows);
      expect([points.length, areaM2]).toEqual([rows.length, null]);
    },
  );
});
