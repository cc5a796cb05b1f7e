export const browserNotifier = {};
