const EQUATOR_KM = 40_075;

/** A pin's place on the square web map, `{x, y}`, each from 0 to 1. */
export const project = ({ lat, lng }) => ({
  x: (lng + 180) / 360,
  y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

export const unproject = ({ x, y }) => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: x * 360 - 180,
});

/** The ground that the map's whole width would cover at this latitude. */
export const mapWidthKm = (lat) => EQUATOR_KM * Math.cos((lat * Math.PI) / 180);
