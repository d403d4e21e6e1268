export const device = {
  recovery: {
    title: 'Something went wrong',
    message:
      'Hotar had to stop. Your saved and unfinished measurements are still on this phone.',
    restart: 'Restart Hotar',
  },
};

export const deviceErrors = {};
