export const otg = {};

export const otgFailures = {};
