export const NativeFacilityMap = null;
