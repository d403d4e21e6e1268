const BOUNDARY_CREDIT =
  'Date administrative © geo-spatial.org pe baza datelor ANCPI și INS, CC BY-SA 4.0';

export const about = {
  howItWorks: {
    title: 'How it works',
    measure: {
      title: 'Measure on the land',
      text: 'Go round your land in one direction. At each corner, stand still under open sky and tap Record GPS. If the signal is weak, use Digitize to tap the corner on the map. Each corner must be within 20 m of you.',
    },
    accuracy: {
      title: 'The result is indicative',
      text: 'A phone is accurate to a few metres, so small or narrow parcels can be well out in area. Coordinates and areas are in Stereo 70, like those of the cadastre. Only an authorised surveyor can set a legal boundary.',
    },
    offline: {
      title: 'No Internet needed',
      text: 'Measurements are saved on the phone first. With an account, they sync when you are connected. If you change the same one on two phones, both versions are kept.',
    },
    registration: {
      title: 'Ask for free registration',
      text: 'The national cadastre programme registers land for free, sector by sector. Hotar sends your town hall a request with the coordinates and a sketch. The town hall decides if and when your land is included. The request does not register the land.',
    },
    find: {
      title: 'Find a corner again',
      text: 'Open a measurement and tap Go, or type coordinates in Find. You get the road there, then an arrow for the last 200 m.',
    },
    visibility: {
      title: 'Make it public, if you want',
      text: 'Neighbours can then see your boundary and point out an overlap early. You can make it private again at any time.',
    },
  },
  privacy: {
    title: 'Privacy',
    location: {
      title: 'Your location',
      text: 'It is used only while the app is open. Only the corners and points that you save are stored. To show a route, the place where you are, or public parcels near you, the app sends that position or area to our server.',
    },
    account: {
      title: 'Your account',
      text: 'Without an account, your measurements stay on this phone. With one, our server stores them together with your e-mail address and display name. Your password is stored only in a form that cannot be read back.',
    },
    visibility: {
      title: 'What others see',
      text: 'Nothing, until you share a measurement or make a parcel public. A public parcel shows its ID, name, land use, outline and area. It never shows owners, notes or your account.',
    },
    request: {
      title: 'Requests to the town hall',
      text: 'Your name, CNP and contact details go to the town hall by e-mail, with your consent. The CNP is stored encrypted, and is masked in your own copy.',
    },
    providers: {
      title: 'Other companies',
      text: 'Google supplies the satellite imagery, and so learns which area you look at. Crash reports go to Google’s Firebase Crashlytics only if you turn them on. The app has no advertising.',
    },
    control: {
      title: 'You are in control',
      text: 'In Settings you can export all your measurements or delete your account. After deletion, only the ID, city, status and time of past requests remain, without personal data.',
    },
  },
  credits: {
    title: 'Data credits',
    boundaries: {title: 'County and city boundaries', text: BOUNDARY_CREDIT},
    grid: {
      title: 'Stereo 70 correction grid',
      text: '© Centrul Național de Cartografie (ANCPI), CC BY-ND 4.0. Used unchanged.',
    },
    roads: {
      title: 'Roads and routes',
      text: '© OpenStreetMap contributors, ODbL. Routes are computed with Valhalla.',
    },
    townHalls: {
      title: 'Town hall addresses',
      text: 'Collected by geo-spatial.org volunteers, CC BY-SA 4.0.',
    },
    imagery: {
      title: 'Satellite imagery',
      text: '© Google and its imagery providers.',
    },
    design: {
      title: 'Typeface and icons',
      text: 'Inter and Roboto, SIL Open Font License 1.1. Lucide, ISC License.',
    },
  },
};
