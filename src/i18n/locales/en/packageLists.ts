export const packageLists = {};
