export const find = {};

export const findErrors = {};
