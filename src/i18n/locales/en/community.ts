import {moderation} from './moderation';

export const community = {
  parcel: {
    public: 'Public parcel',
    id: 'ID {{parcelId}}',
    report: 'Report',
    disclaimer: 'Measured by another Hotar user. It is not a cadastral record.',
    zoomIn: 'Zoom in to see public parcels',
    truncated: 'Zoom in to see all public parcels',
    loadFailed: 'Public parcels did not load. Retry',
  },
  publish: {
    title: 'Make this parcel public?',
    message:
      'It helps neighbours avoid boundary disputes. You can make it private again at any time.',
    visible: 'Anyone will see',
    neverVisible: 'They will never see',
    owners: 'Owner names, your account or e-mail',
    notes: 'Your note and deed details',
    measurement: 'When you measured, or how accurately',
    nameHint:
      'Its outline appears on the map. If its name says who you are, rename it first.',
    needsAccount: 'It appears on the map after you sign in.',
    staysHidden: 'It stays hidden until a moderator restores it.',
    confirm: 'Make public',
    cancel: 'Keep private',
    done: 'The parcel is public',
    pending: 'The parcel becomes public once it is synced',
  },
  hidden: {
    title: 'Hidden from other users',
    reports:
      'Several users reported this parcel. It stays hidden until a moderator checks it.',
    moderator: 'A moderator hid this parcel after checking a report.',
    reasons: 'Reported as: {{reasons}}.',
    stillUsable: 'You can still edit, share and submit it.',
  },
  overlap: {
    title_one: 'Overlaps a public parcel',
    title_other: 'Overlaps {{count, integer}} public parcels',
    message_one: 'They share {{area}}, more than GPS error explains.',
    message_other:
      'The largest overlap is {{area}}, more than GPS error explains.',
    show: 'See where',
    mapLabel: 'Map with the shared area in red',
    advice:
      'The shared area is red. Check your own corners first; if they are right, report the other parcel.',
    sharedArea: '{{area}} shared',
    reportParcel: 'Report {{name}}',
  },
  report: {
    title: 'Report parcel',
    reasonLabel: 'What is wrong?',
    reasons: {
      wrong_location: 'Wrong location',
      overlaps_my_land: 'Overlaps my land',
      does_not_exist: 'Does not exist',
      other: 'Other',
    },
    textLabel: 'Details',
    textHint:
      '{{limits.reportTextMinLength, integer}} to {{limits.reportTextMaxLength, integer}} characters. You wrote {{length, integer}}.',
    privacy:
      'Only moderators read the details. The owner is not told who reported.',
    offline: 'You are offline. Connect to the Internet to send the report.',
    send: 'Send report',
    sent: 'Report sent. A moderator will check it.',
  },
  county: {
    label: 'County',
    title: 'Choose a county',
    search: 'Search counties',
    all: 'All counties',
    noMatch: 'No county has this name.',
  },
  experts: {
    title: 'Experts',
    typeLabel: 'Type',
    types: {
      surveyor: 'Surveyor',
      lawyer: 'Lawyer',
      architect: 'Architect',
      notary: 'Notary',
    },
    services: {
      surveyor:
        'A land surveyor measures your land officially and prepares the cadastral file.',
      lawyer:
        'A lawyer helps with boundary disputes, missing deeds and court cases.',
      architect:
        'An architect tells you what can be built on your land and prepares the permit plans.',
      notary:
        'A notary settles inheritances and draws up sale, gift and partition deeds.',
    },
    empty: 'No experts for this filter.',
    emptyHint: 'Try another type or a neighbouring county.',
    showAllCounties: 'Show all counties',
    phone: 'Phone',
    email: 'E-mail',
    call: 'Call',
    cannotOpen: 'No app on this phone can open it. {{value}} was copied.',
  },
  outdatedList: 'These are the last results that were loaded.',
  moderation,
};

export const communityErrors = {
  parcel_not_public: 'This parcel is no longer on the public map.',
  own_item_report: 'You cannot report your own parcel.',
  already_reported: 'You have already reported this parcel.',
  report_limit_reached:
    'You can send {{limits.reportsPerDay, integer}} reports a day. Try again tomorrow.',
  report_reason_required: 'Choose a reason.',
  report_text_too_short:
    'Write at least {{limits.reportTextMinLength, integer}} characters.',
  report_not_found: 'This report no longer exists.',
  report_closed: 'Another moderator has already decided on this report.',
  parcel_not_hidden: 'This parcel is no longer hidden.',
  county_required: 'Choose a county.',
  duplicate_expert: 'This expert is already in the directory.',
};
