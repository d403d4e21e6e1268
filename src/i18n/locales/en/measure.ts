export const measure = {
  recordGps: 'Record GPS',
  digitize: 'Digitize',
  stop: 'Stop',
  stopDigitizing: 'Stop digitizing',
  digitizeHint: 'Tap the map inside the circle',
  undo: 'Undo',
  redo: 'Redo',
  storageFailed:
    'The phone’s storage is full. Free some space and keep the app open, or this measurement will be lost.',
  poorFix: {
    idle: 'GPS is too weak to record (worse than 20 m). Wait under open sky, or use Digitize.',
    digitizing:
      'Weak GPS: the blue dot may be far off. Check the spot carefully.',
    walking:
      'GPS is too weak, so nothing is recorded. Stop and wait for a better signal.',
  },
  recording: {
    waiting: 'Waiting for GPS',
    waitingHint: 'Recording starts by itself.',
    averaging: 'Stand still',
    progress: 'Recording GPS',
    fixCount_one: '{{count}} GPS reading',
    fixCount_other: '{{count}} GPS readings',
    moved: 'You moved while recording. Stand still for all 10 seconds.',
    no_fix: 'The GPS signal was lost. Try again under open sky.',
    interrupted:
      'Recording stopped when you left the app. Keep it open for all 10 seconds.',
  },
  feedback: {
    too_far: 'That spot is {{distance}} from you. It must be within 20 m.',
    no_fresh_fix:
      'There is no GPS position right now. Wait for the blue dot, then try again.',
    outside_romania: 'Outside Romania',
    too_many_vertices:
      'A parcel can have at most {{limits.verticesPerParcel, integer}} corners. Delete one to add another.',
    digitizing_off: 'To mark a spot on the map, tap Digitize first.',
    duplicate_vertex: 'Corner {{number}} is already here.',
    ring_already_closed:
      'You are back at corner 1. The outline closes by itself, so you can save.',
    order_fixed: 'Corner order fixed. Check the shape on the map.',
    point_placed: 'Point measured.',
    vertex_added: 'Corner {{number}} added.',
    vertex_added_to_ring:
      'Corner {{number}} added. Go on, or save if it was the last.',
    vertex_moved: 'Corner {{number}} moved.',
    vertex_snapped: 'Corner {{number}} snapped to the neighbouring parcel.',
    vertex_deleted: 'Corner {{number}} deleted. Undo brings it back.',
  },
  point: {
    live: 'Your position',
    measured: 'Measured point',
    x70: 'X (North)',
    y70: 'Y (East)',
    hint: 'Stand on the spot and tap Record GPS, or use Digitize to tap it on the map.',
  },
  parcel: {
    area: 'Area',
    perimeter: 'Perimeter',
    uncertainty: 'about {{uncertainty}}',
    narrowStrip:
      'On a narrow strip, a small error in width changes the area a lot.',
    steps: {
      first: {
        title: 'Stand at the first corner',
        message:
          'Tap Record GPS and keep still for 10 seconds. Saving needs 3 corners.',
      },
      second: {
        title: 'Go to the next corner',
        message:
          'Follow the edge of the land, then add it. Saving needs 3 corners.',
      },
      third: {
        title: 'Go to the third corner',
        message: 'Keep going the same way round. Saving needs 3 corners.',
      },
    },
    edgesCross: 'Edges cross',
    edgesCrossFixable: 'Add the remaining corners, or fix their order.',
    edgesCrossHint: 'Move or delete a corner of the red edges.',
    fixOrder: 'Fix corner order',
    noArea: 'The corners enclose no area',
    noAreaHint:
      'They are in a line or too close together. Add the next corner.',
  },
  vertex: {
    name: 'Corner {{number}}',
    dragHint: 'Drag to move it',
    options: 'Options',
    deselect: 'Stop editing the corner',
    remeasure: 'Measure again',
    remeasureHint: 'Moves it to where you stand',
    insert: 'Add a corner after it',
    insertHint: 'For a corner that you skipped',
    needsGps: 'Needs a good GPS position',
    delete: 'Delete corner',
    inserting: 'New corner after corner {{number}}',
    insertingHint: 'Use Record GPS or Digitize',
  },
  list: {
    title: 'Corner list',
    distance: '{{distance}} away',
    side: '{{length}} to corner {{number}}',
    empty: 'No corners yet',
    emptyHint: 'Stand at a corner of the land and tap Record GPS.',
    snapping: 'Snap to neighbours',
    snappingHint:
      'A tap within 1.5 m of another parcel’s corner uses that corner.',
  },
  walk: {
    title: 'Walk the boundary',
    introduction:
      'For a curved edge, such as a stream or a forest. Walk slowly along it with the app open, and the outline follows you. For straight edges, Record GPS at each corner is more accurate.',
    start: 'Start walking',
    walking: 'Recording. Walk along the edge and keep the app open.',
    paused: 'Paused. A straight line will join the spot where you resume.',
    pause: 'Pause',
    resume: 'Resume',
    finish: 'Finish',
    noArea: 'The area appears once the outline encloses land.',
    gap: 'Nothing was recorded between corners {{from}} and {{to}}. The dashed line is a guess.',
    gapBlocksSaving: 'To save, add any missing corners, then confirm the line.',
    acceptGap: 'It is straight there',
  },
  leave: {
    title: 'Stop measuring?',
    message:
      'It is not saved yet. You can keep it in My items and finish it later.',
    editMessage: 'Your changes on the map are not saved yet.',
    cancel: 'Cancel',
    keepDraft: 'Keep for later',
    keepChanges: 'Keep the changes',
    discard: {
      point: 'Discard the point',
      parcel_one: 'Discard the corner',
      parcel_other: 'Discard all {{count, integer}} corners',
      edit: 'Discard the changes',
    },
  },
  form: {
    parcel: {
      title: 'Parcel details',
      editTitle: 'Edit parcel',
      editGeometry: 'Edit corners',
      invalidGeometry:
        'The outline is not finished. Tap Edit corners to correct it.',
      namePlaceholder: 'For example, Grandma’s field',
      save: 'Save parcel',
    },
    point: {
      title: 'Point details',
      editTitle: 'Edit point',
      editGeometry: 'Change position',
      invalidGeometry:
        'The point has no position. Tap Change position to measure it.',
      namePlaceholder: 'For example, Boundary stone',
      save: 'Save point',
    },
    name: 'Name',
    landUse: 'Land use',
    ownerNames: 'Owner names (optional)',
    ownerNamesHint: 'Never shown publicly.',
    note: 'Note (optional)',
    deedSection: 'Details from the deed',
    deedSectionHint: 'Optional. They help the town hall find your land.',
    blockNumber: 'Block (tarla)',
    plotNumber: 'Plot (parcelă)',
    cadastralNumber: 'Cadastral number',
    deedArea: 'Area in the deed (m²)',
    deedAreaHint: 'In square metres: 1 ha is 10,000 m².',
    saveChanges: 'Save changes',
  },
};

export const measureErrors = {
  name_required: 'Enter a name.',
  text_too_long: 'This text is too long. Shorten it.',
  invalid_characters:
    'This text contains a character that cannot be saved. Type it again.',
  invalid_deed_area:
    'Enter the area as a number of square metres, such as 2500.',
  too_few_vertices: 'A parcel needs at least 3 corners.',
  edges_cross: 'Edges cross',
  area_too_small: 'The corners enclose no area.',
  too_many_vertices:
    'A parcel can have at most {{limits.verticesPerParcel, integer}} corners.',
  vertex_too_far:
    'A corner was placed more than 20 m from the phone. Measure it again.',
  invalid_point: 'This point is not valid. Measure it again.',
  outside_romania: 'Outside Romania',
  item_not_found: 'This measurement no longer exists.',
  item_changed:
    'This measurement has changed since you reviewed it. Check it and try again.',
  too_many_items_in_push: 'Too many measurements were sent at once. Try again.',
  item_limit_reached:
    'An account can hold at most {{limits.itemsPerAccount, integer}} measurements. Delete some to add more.',
};
