import { project } from '../../../../domain/mercator.js';
import { isInView, toScreen } from './camera';

const MOST_LABELS = 24;
const [LETTER_WIDTH, LINE_HEIGHT] = [7, 24];
// The zoom from which each rank of place is named.
const FIRST_ZOOMS = [0, 5, 6, 7, 8];

export const withPoints = (places) =>
  places
    .map((place) => ({ ...place, point: project(place) }))
    .sort((one, other) => (one.rank ?? 0) - (other.rank ?? 0));

/** The places to name, most important first, leaving out those that would overlap one another or a point in `taken`. */
export const chooseLabels = (places, view, taken = []) => {
  const boxes = taken.map((at) => ({ at, width: 56 }));
  for (const { name, rank = 0, point } of places) {
    if (view.zoom < FIRST_ZOOMS[rank] || boxes.length >= MOST_LABELS + taken.length) break;
    const at = toScreen(view, point);
    const width = name.length * LETTER_WIDTH + 12;
    const overlaps = (box) =>
      Math.abs(box.at.x - at.x) < (box.width + width) / 2 && Math.abs(box.at.y - at.y) < LINE_HEIGHT;
    if (isInView(view, at) && !boxes.some(overlaps))
      boxes.push({ name, rank, at, width, key: `${point.x} ${point.y}` });
  }
  return boxes.slice(taken.length);
};
