/** Design tokens. Tailwind reads them too; see tailwind.config.js. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  scrim: 'rgba(20, 23, 28, 0.55)',
  brand: {
    10: '#EAF3FF',
    20: '#D8E9FF',
    40: '#1D85FF',
    50: '#0B63D6',
    60: '#0A4FAB',
  },
  gray: {
    10: '#F5F6F8',
    20: '#E3E5EA',
    30: '#C4C8D0',
    40: '#8A909C',
    60: '#5B616E',
    70: '#3A3F49',
    90: '#14171C',
  },
  success: {10: '#E2F6EC', 60: '#0B6340'},
  warning: {10: '#FFF3D6', 40: '#D98A00', 60: '#7A4B00'},
  error: {10: '#FDE8EA', 60: '#C21F32'},
  map: {
    own: '#FFD400',
    ownFill: 'rgba(255, 212, 0, 0.2)',
    casing: 'rgba(20, 23, 28, 0.6)',
    public: '#D5D8DE',
    /** For the light grey map that is shown offline. */
    publicOffline: '#5B616E',
    publicFill: 'rgba(255, 255, 255, 0.12)',
    selectedFill: 'rgba(255, 255, 255, 0.4)',
    overlapFill: 'rgba(255, 59, 78, 0.7)',
    accuracyFill: 'rgba(29, 133, 255, 0.22)',
    accuracyStroke: 'rgba(216, 233, 255, 0.8)',
    label: 'rgba(20, 23, 28, 0.85)',
  },
  artwork: {
    fields: ['#6E9150', '#A38F60', '#557F47', '#7F9D58', '#8D7752'],
    track: '#DACBA3',
    tree: '#35602F',
  },
} as const;

/** PostScript names of the bundled font files. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Font size and line height in dp. */
export const textSizes = {
  display: [48, 56],
  result: [34, 40],
  title: [22, 28],
  header: [18, 24],
  body: [16, 22],
  secondary: [14, 20],
  label: [13, 18],
} as const;

export const shadows = {
  floating: {boxShadow: '0 2px 8px rgba(20, 23, 28, 0.28)'},
} as const;
