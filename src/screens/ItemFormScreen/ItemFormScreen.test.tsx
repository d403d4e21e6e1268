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

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

describe('a new parcel', () => {
  async function openForm() {
    const session = await startFieldSession();
    await pressButton('Measure parcel');
    await pressButton('Digitize');
    await session.digitizeVertices(A, B, C, D);
    await pressButton('Save');
    return session;
  }

  it('is saved with its details, and its draft is removed', async () => {
    const {readItems, readDrafts} = await openForm();
    await fillField('Name', ' Pășune Țânțăreni ');
    fireEvent.press(screen.getByRole('radio', {name: 'Pasture'}));
    await pressButton(/^Details from the deed/);
    await fillField('Block (tarla)', 'T12');
    await fillField('Area in the deed (m²)', '2.100');

    await pressButton('Save parcel');

    expect(readItems()).toMatchObject([
      {
        name: 'Pășune Țânțăreni',
        landUse: 'pasture',
        blockNumber: 'T12',
        plotNumber: null,
        deedAreaM2: 2100,
        areaM2: expect.closeTo(2000),
        visibility: 'private',
      },
    ]);
    expect(readDrafts()).toEqual([]);
  });

  it('needs a name', async () => {
    const {readItems} = await openForm();

    await pressButton('Save parcel');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(readItems()).toEqual([]);
  });

  it('unfolds the deed details to show their error', async () => {
    await openForm();
    await fillField('Name', 'Orchard');
    await pressButton(/^Details from the deed/);
    await fillField('Area in the deed (m²)', 'two');
    await pressButton(/^Details from the deed/);

    await pressButton('Save parcel');

    expect(screen.getByText(/as a number of square metres/)).toBeOnTheScreen();
  });

  it('keeps typed text across a restart', async () => {
    const {restartApp} = await openForm();
    await fillField('Note (optional)', 'By the walnut tree');

    await restartApp();
    await pressButton(/^Continue measuring/);
    await pressButton('Save');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'By the walnut tree',
    );
  });

  it('reports a failed save, and saves once on the next attempt', async () => {
    const {setState, readItems} = await openForm();
    await fillField('Name', 'Orchard');

    await setState({isStorageFull: true});
    await pressButton('Save parcel');
    expect(screen.getByText(/could not store this/)).toBeOnTheScreen();

    await setState({isStorageFull: false});
    await pressButton('Save parcel');
    expect(readItems()).toMatchObject([{name: 'Orchard'}]);
  });
});

describe('an existing parcel', () => {
  const parcel = createNewParcel({vertices: createVertices([A, B, C, D])});

  async function openForm(state = {}) {
    const session = await startFieldSession({items: [parcel], state});
    await pressButton('My items');
    await pressButton(/^Orchard/);
    await pressButton('Edit, copy or delete');
    await pressButton('Edit');
    return session;
  }

  async function deleteFirstVertex() {
    await pressButton('Edit corners');
    await pressButton('Corner list');
    await pressButton(/^Corner 1( ·|$)/);
    await pressButton('Delete corner');
  }

  it('can be renamed and lose a vertex without the location permission', async () => {
    const {readItems} = await openForm({permission: 'blocked'});
    await fillField('Name', 'Old orchard');

    await deleteFirstVertex();
    await pressButton('Done');
    await pressButton('Save changes');

    expect(readItems()).toMatchObject([
      {name: 'Old orchard', areaM2: 1000, vertices: [B, C, D]},
    ]);
  });

  it('asks before discarding changes', async () => {
    const {readItems, readDrafts} = await openForm();
    await fillField('Name', 'Old orchard');

    await pressButton('Back');
    await pressButton('Leave');

    expect(readItems()).toMatchObject([{name: 'Orchard'}]);
    expect(readDrafts()).toEqual([]);
  });

  it('keeps typed text when the changes on the map are discarded', async () => {
    const {readItems} = await openForm();
    await fillField('Name', 'Old orchard');

    await deleteFirstVertex();
    await pressButton('Close');
    await pressButton('Discard the changes');
    await pressButton('Save changes');

    expect(readItems()).toMatchObject([{name: 'Old orchard', areaM2: 2000}]);
  });

  it('cannot be saved with crossing edges', async () => {
    const {recordVertex} = await openForm();
    await pressButton('Edit corners');
    await recordVertex(createPoint(20, 70));

    await pressButton('Close');
    await pressButton('Keep the changes');

    expect(getButton('Save changes')).toBeDisabled();
    expect(screen.getByText(/The outline is not finished/)).toBeOnTheScreen();
  });
});
