export const device = {};

export const deviceErrors = {};
