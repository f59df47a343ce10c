export type ShareSheet = object;
export const deviceShareSheet: ShareSheet = {};
