export const isLocated = place =>
  Number.isFinite(place?.lat) && Number.isFinite(place?.lng);
