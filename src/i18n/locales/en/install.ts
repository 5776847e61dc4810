export const install = {};

export const installFailures = {};
