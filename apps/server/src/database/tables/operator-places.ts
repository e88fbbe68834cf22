export interface OperatorPlaceTables {
  /** `otherNames` is a JSON array. */
  operator_places: { id: string; name: string; otherNames: string; lat: number; lng: number };
}
