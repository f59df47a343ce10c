export const previewShareSheet = {};
