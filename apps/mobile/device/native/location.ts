export const nativeLocation = {};
