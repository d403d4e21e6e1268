export const map = {
  label: 'Satellite map',
  offline: 'Offline',
  recenter: 'Show my position',
  settings: 'Settings',
  measurePoint: 'Measure point',
  measureParcel: 'Measure parcel',
  myItems: 'My items',
  find: 'Find',
  experts: 'Experts',
  firstParcelHint: 'Go to a corner of your land, then tap Measure parcel.',
  draft: {
    parcel: 'Unfinished parcel',
    point: 'Unfinished point',
    continue: 'Continue measuring',
  },
  gps: {
    searching: 'Finding GPS…',
    unavailable: 'No GPS',
    hint: 'Explains the accuracy of your position',
    title: 'GPS accuracy',
    meaning: 'You are probably within this distance of the blue dot.',
    good: {
      title: 'Up to 5 m: good',
      advice: 'The best that a phone can do. Measure now.',
    },
    fair: {
      title: '5 to 20 m: fair',
      advice: 'Wait a minute under open sky, away from trees and walls.',
    },
    poor: {
      title: 'Over 20 m: too weak',
      advice: 'Record GPS is off. Use Digitize to tap the corner on the map.',
    },
  },
  location: {
    allow: 'Allow location',
    allowPrecise: 'Allow precise location',
    openSettings: 'Open settings',
    undetermined: {
      title: 'Hotar needs your location',
      message:
        'It measures where you stand and guides you to corners. It is used only while the app is open.',
    },
    denied: {
      title: 'Location is not allowed',
      message:
        'Measuring is off without it, because each corner must be within 20 m of you.',
    },
    blocked: {
      title: 'Location is blocked',
      message:
        'Measuring is off without it. In the phone’s settings, allow Hotar to use your location.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        'An approximate location can be kilometres out, so measuring is off. Turn on Precise location for Hotar.',
    },
    disabled: {
      title: 'Location is switched off',
      message:
        'Switch on Location in the phone’s settings. It works without Internet.',
    },
    waiting: {
      title: 'Waiting for GPS',
      message: 'Stand under open sky. It can take a minute.',
    },
    outside: {
      title: 'You are outside Romania',
      message:
        'Measuring works only in Romania. You can still open, share and submit your parcels.',
    },
  },
  intro: {
    skip: 'Skip',
    next: 'Next',
    start: 'Get started',
    progress: 'Step {{step}} of {{stepCount}}',
    purpose: {
      title: 'Measure your land with your phone',
      message:
        'Get its area, find its corners again and ask your town hall for free registration. Measuring needs no Internet and no account.',
    },
    method: {
      title: 'Stand still at each corner',
      message:
        'Go round the land in one direction. At each corner, hold the phone under open sky and tap Record GPS. It takes 10 seconds.',
    },
    limits: {
      title: 'The result is indicative',
      message:
        'A phone is accurate to a few metres. That is enough for a request, but only an authorised surveyor can set a legal boundary.',
    },
  },
};

export const mapErrors = {};
