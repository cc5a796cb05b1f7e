export const BrowserFacilityMap = null;
