export const shellConsole = {};
