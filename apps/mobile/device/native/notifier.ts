export const nativeNotifier = {};
