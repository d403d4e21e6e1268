export const items = {};

export const itemsErrors = {};
