export const isLocated = place =>
  Number.isFinite(place?.lat) && Number.isFinite(place?.lng);

/** Only a place's coordinates, or null if it has none. */
export const pointOf = place =>
  isLocated(place) ? { lat: place.lat, lng: place.lng } : null;
