export const apps = {};

export const packageFailures = {};
