export type FacilityMapProps = object;
