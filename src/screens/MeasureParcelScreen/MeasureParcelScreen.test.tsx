import {fireEvent, screen} from '@testing-library/react-native';

import {A, B, C, createPoint, D} from '../../../core/test/fixtures';
import {createNewParcel, createVertices} from '../../../test/itemFixtures';
import {
  getButton,
  pressButton,
  startFieldSession,
} from '../../../test/measuring';
import {advanceTime} from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function digitizeParcel(points, options = {}) {
  const session = await startFieldSession(options);
  await pressButton('Measure parcel');
  await pressButton('Digitize');
  await session.digitizeVertices(...points);
  return session;
}

function expectVertices(vertices, points) {
  expect(vertices).toMatchObject(
    points.map(({x70, y70}) => ({
      x70: expect.closeTo(x70),
      y70: expect.closeTo(y70),
    })),
  );
}

async function chooseVertexOption(number, option) {
  await pressButton('Corner list');
  await pressButton(new RegExp(`^Corner ${number} ·`));
  await pressButton(option);
}

describe('measurements', () => {
  it('shows the area, its uncertainty, the perimeter and the sides', async () => {
    const {recordVertex} = await startFieldSession();
    await pressButton('Measure parcel');

    for (const point of [A, B, C, D]) {
      await recordVertex(point);
    }

    expect(screen.getByText('2,000 m²')).toBeOnTheScreen();
    expect(screen.getByText('0.20 ha · about ±130 m²')).toBeOnTheScreen();
    expect(screen.getByText('180.0 m')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(50|40)\.0 m$/)).toHaveLength(4);
  });

  it('formats numbers in Romanian', async () => {
    const {setState} = await digitizeParcel([A, B, C, D]);

    await setState({languageCode: 'ro'});

    expect(screen.getByText('2.000 m²')).toBeOnTheScreen();
    expect(screen.getByText(/^0,20 ha/)).toBeOnTheScreen();
  });

  it('explains the uncertainty of a narrow strip', async () => {
    await digitizeParcel([
      A,
      createPoint(0, 600),
      createPoint(12, 600),
      createPoint(12, 0),
    ]);

    expect(screen.getByText(/On a narrow strip/)).toBeOnTheScreen();
  });

  it.each([
    ['a double tap', [A, A, B, C, D]],
    ['the first vertex repeated at the end', [A, B, C, D, A]],
  ])('ignores %s', async (_, points) => {
    await digitizeParcel(points);

    expect(screen.getByText('4 corners')).toBeOnTheScreen();
    expect(screen.getByText('2,000 m²')).toBeOnTheScreen();
    expect(screen.getByText('180.0 m')).toBeOnTheScreen();
  });
});

describe('an invalid ring', () => {
  it.each([
    ['two vertices', [A, B], /Saving needs 3 corners/],
    [
      'three collinear vertices',
      [A, createPoint(0, 25), B],
      'The corners enclose no area',
    ],
    ['a crossing closing edge', [A, B, D, C], 'Edges cross'],
  ])('of %s disables Save and gives the reason', async (_, points, reason) => {
    await digitizeParcel(points);

    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('becomes valid again after Undo', async () => {
    await digitizeParcel([A, B, D, C]);

    await pressButton('Undo');

    expect(getButton('Save')).toBeEnabled();
    expect(screen.getByText('1,000 m²')).toBeOnTheScreen();
  });

  it('can be reordered 500 m away, and Undo restores the recorded order', async () => {
    const {standAt, readVertices} = await digitizeParcel([A, B, D, C]);
    await standAt(createPoint(500, 0));

    await pressButton('Fix corner order');
    expect(screen.getByText('2,000 m²')).toBeOnTheScreen();

    await pressButton('Undo');
    expectVertices(readVertices(), [A, B, D, C]);
  });
});

describe('editing', () => {
  it('appends after the last vertex when another one was only tapped', async () => {
    const {digitizeVertices, readVertices, standAt} = await digitizeParcel([
      A,
      B,
      C,
    ]);
    await standAt(B);
    fireEvent.press(getButton('Corner 2'));

    await digitizeVertices(D);

    expectVertices(readVertices(), [A, B, C, D]);
  });

  it('inserts a skipped vertex, without the map', async () => {
    const {recordVertex, readVertices} = await digitizeParcel([A, C, D]);

    await chooseVertexOption(1, /^Add a corner after it/);
    await recordVertex(B);

    expectVertices(readVertices(), [A, B, C, D]);
  });

  it('holds an inserted vertex to the 20 m rule', async () => {
    const {tapMap, readVertices} = await digitizeParcel([A, C, D]);

    await chooseVertexOption(1, /^Add a corner after it/);
    await tapMap(B);

    expect(screen.getByText(/64 m from you/)).toBeOnTheScreen();
    expect(readVertices()).toHaveLength(3);
  });

  it('moves a vertex by measuring it again, without the map', async () => {
    const {standAt, readVertices} = await digitizeParcel([
      A,
      createPoint(9, 60),
      C,
      D,
    ]);
    await standAt(B);

    await chooseVertexOption(2, /^Measure again/);
    await advanceTime(10_000);

    expectVertices(readVertices(), [A, B, C, D]);
  });

  it('deletes a vertex from 500 m away, and Redo repeats an undone deletion', async () => {
    const {standAt, readVertices} = await digitizeParcel([A, B, C, D]);
    await standAt(createPoint(500, 0));

    await chooseVertexOption(2, 'Delete corner');
    await pressButton('Undo');
    await pressButton('Redo');

    expectVertices(readVertices(), [A, C, D]);
  });
});

describe('snapping', () => {
  const neighbor = createNewParcel({
    vertices: createVertices([A, createPoint(-30, 0), createPoint(0, -30)]),
  });
  const nearA = createPoint(1, 1);

  it('uses the vertex of a neighbouring parcel within 1.5 m', async () => {
    const {readVertices} = await digitizeParcel([nearA], {items: [neighbor]});

    expect(readVertices()).toMatchObject([
      {lat: neighbor.vertices[0].lat, lon: neighbor.vertices[0].lon},
    ]);
    expect(
      screen.getByText('Corner 1 snapped to the neighbouring parcel.'),
    ).toBeOnTheScreen();
  });

  it('applies the 20 m rule to the snapped position', async () => {
    const {standAt, tapMap, readVertices} = await digitizeParcel([], {
      items: [neighbor],
    });
    await standAt(createPoint(0, 20.5));

    await tapMap(createPoint(0, 1));

    expect(screen.getByText(/20\.[56] m from you/)).toBeOnTheScreen();
    expect(readVertices()).toEqual([]);
  });

  it('can be switched off', async () => {
    const {tapMap, readVertices} = await digitizeParcel([], {
      items: [neighbor],
    });
    await pressButton('Corner list');
    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Close');

    await tapMap(nearA);

    expectVertices(readVertices(), [nearA]);
  });
});

describe('drafts', () => {
  it('offers the draft after a restart', async () => {
    const {restartApp} = await digitizeParcel([A, B, C]);

    await restartApp();
    expect(screen.getByText('Unfinished parcel · 3 corners')).toBeOnTheScreen();

    await pressButton(/^Continue measuring/);

    expect(screen.getByText('1,000 m²')).toBeOnTheScreen();
  });

  it('asks before leaving, and Cancel keeps the vertices', async () => {
    const {readVertices} = await digitizeParcel([A, B]);

    await pressButton('Close');
    expect(screen.getByText('Stop measuring?')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(getButton('Record GPS')).toBeOnTheScreen();
    expectVertices(readVertices(), [A, B]);
  });

  it('keeps several drafts for later', async () => {
    const {digitizeVertices, readDrafts} = await digitizeParcel([A, B]);
    await pressButton('Close');
    await pressButton('Keep for later');

    await pressButton('Measure parcel');
    await pressButton('Digitize');
    await digitizeVertices(C);

    expect(readDrafts().map(draft => draft.vertices.length)).toEqual([1, 2]);
  });

  it('removes a discarded draft', async () => {
    const {readDrafts} = await digitizeParcel([A, B]);

    await pressButton('Close');
    await pressButton('Discard all 2 corners');

    expect(readDrafts()).toEqual([]);
  });

  it('reports a full storage, and stores everything once there is space', async () => {
    const {setState, digitizeVertices, readVertices} = await digitizeParcel([
      A,
    ]);

    await setState({isStorageFull: true});
    await digitizeVertices(B);
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

    await setState({isStorageFull: false});
    await digitizeVertices(C);
    expectVertices(readVertices(), [A, B, C]);
  });
});
