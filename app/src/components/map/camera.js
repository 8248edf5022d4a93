import { mapWidthKm, project, unproject } from '../../../../domain/mercator.js';

// A camera is `{x, y, zoom}` on the square web map. A view adds the `width` and `height` that it fills.

export const ZOOMS = { min: 2, town: 12, street: 16, max: 18 };
const TILE_POINTS = 256;
const FIT_MARGIN = 96;
const LONGEST_SCALE_BAR = 96;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const worldSize = (zoom) => TILE_POINTS * 2 ** zoom;

export const cameraAt = (pin, zoom) => ({ ...project(pin), zoom });

export const pinAt = (camera) => {
  const { lat, lng } = unproject(camera);
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
};

export const toScreen = (view, { x, y }) => ({
  x: (x - view.x) * worldSize(view.zoom) + view.width / 2,
  y: (y - view.y) * worldSize(view.zoom) + view.height / 2,
});

export const isInView = (view, { x, y }) => x >= 0 && y >= 0 && x <= view.width && y <= view.height;

/** The camera after the map is dragged by `dx, dy` points and zoomed about its centre. */
export const moved = (camera, { dx = 0, dy = 0, zoomBy = 0 }) => ({
  x: clamp(camera.x - dx / worldSize(camera.zoom), 0, 1),
  y: clamp(camera.y - dy / worldSize(camera.zoom), 0.1, 0.9),
  zoom: clamp(camera.zoom + zoomBy, ZOOMS.min, ZOOMS.max),
});

/** The closest camera that shows all these pins. */
export const cameraFitting = (pins, { width, height }) => {
  const points = pins.map(project);
  const [across, down] = ['x', 'y'].map((axis) =>
    [Math.min, Math.max].map((pick) => pick(...points.map((point) => point[axis]))),
  );
  const zoomFor = ([from, to], room) => Math.log2(Math.max(room - FIT_MARGIN, 1) / TILE_POINTS / (to - from));
  return {
    x: (across[0] + across[1]) / 2,
    y: (down[0] + down[1]) / 2,
    zoom: clamp(Math.min(zoomFor(across, width - FIT_MARGIN / 2), zoomFor(down, height)), ZOOMS.min, ZOOMS.street - 1),
  };
};

/** The names, `zoom-x-y`, of the tiles that a view touches. */
export const tilesInView = (view, zoom) => {
  const span = (centre, points) => {
    const [first, last] = [-1, 1].map((side) =>
      Math.floor((centre + (side * points) / 2 / worldSize(view.zoom)) * 2 ** zoom),
    );
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  };
  return span(view.x, view.width).flatMap((x) => span(view.y, view.height).map((y) => `${zoom}-${x}-${y}`));
};

/** A round distance, and how many points long it is on the map. */
export const scaleOf = (view) => {
  const kmPerPoint = mapWidthKm(unproject(view).lat) / worldSize(view.zoom);
  const most = kmPerPoint * LONGEST_SCALE_BAR;
  const power = 10 ** Math.floor(Math.log10(most));
  const km = [5, 2, 1].find((step) => step * power <= most) * power;
  return { km, points: km / kmPerPoint };
};
