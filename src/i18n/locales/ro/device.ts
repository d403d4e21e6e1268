export const device = {
  recovery: {
    title: 'Ceva n-a mers bine',
    message:
      'Aplicația s-a oprit. Măsurătorile salvate și cele neterminate au rămas pe telefon.',
    restart: 'Repornește aplicația',
  },
};

export const deviceErrors = {};
