import { writingOf } from './languages.js';

const EARTH_RADIUS_KM = 6371.0088;
const GRID_STEPS_PER_DEGREE = 100;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

const radians = (degrees) => (degrees * Math.PI) / 180;

/** A pin as a point in space, in kilometres. The straight line between two orders them as distance over ground does. */
export const toCartesian = ({ lat, lng }) => {
  const ring = EARTH_RADIUS_KM * Math.cos(radians(lat));
  return [ring * Math.cos(radians(lng)), ring * Math.sin(radians(lng)), EARTH_RADIUS_KM * Math.sin(radians(lat))];
};

/** Kilometres over the ground between two `{lat, lng}`. */
export const distanceKm = (from, to) => {
  const end = toCartesian(to);
  const chord = Math.hypot(...toCartesian(from).map((value, axis) => value - end[axis]));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / (2 * EARTH_RADIUS_KM)));
};

/** Degrees clockwise from north, from 0 up to 360. */
export const bearing = (from, to) => {
  const [fromLat, toLat, across] = [from.lat, to.lat, to.lng - from.lng].map(radians);
  const east = Math.sin(across) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
};

/** One of eight directions, worded as `geo.compass.<point>`. */
export const compassPoint = (from, to) => COMPASS_POINTS[Math.round(bearing(from, to) / 45) % 8];

/** The way as the crow flies, since we know no roads. */
export const directions = (from, to) => ({
  distanceKm: distanceKm(from, to),
  bearing: bearing(from, to),
  compassPoint: compassPoint(from, to),
});

/** The nearest point of a grid of about 1 km, which is all that others learn of a farm's or a provider's pin. */
export const snapToGrid = ({ lat, lng }) => {
  const snap = (degrees) => Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE + 0;
  return { lat: snap(lat), lng: snap(lng) };
};

/** A distance rounded for reading: `{unit: 'm' | 'km', value}`, worded as `geo.<unit>`. */
export const roundDistance = (km, language) => {
  if (km < 0.995) return { unit: 'm', value: String(Math.max(10, Math.round(km * 100) * 10)) };
  const value = km < 10 ? Math.round(km * 10) / 10 : Math.round(km);
  return { unit: 'km', value: String(value).replace('.', writingOf(language).decimal) };
};
