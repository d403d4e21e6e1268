export const measure = {};

export const measureErrors = {};
