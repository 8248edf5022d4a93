import { G, Path, Rect } from 'react-native-svg';
import { DETAIL_ZOOM, TILE_EXTENT } from '../../../../content/map/index.js';
import { useOverview, useTiles } from '../../controllers/places';
import { useColors } from '../../helpers/theme';
import { scaleOf, tilesInView, toScreen, worldSize } from './camera';

// Our coasts are good to about a kilometre. Closer in they would put real stalls in the sea, so a grid takes over.
const FADES = { detail: 10, overview: 6 };
const FADE_ZOOMS = 2;

const gridPath = (view) => {
  const step = scaleOf(view).points;
  // Counted from a fixed corner nearby, since the step changes a little with latitude.
  const origin = toScreen(view, { x: Math.floor(view.x * 1024) / 1024, y: Math.floor(view.y * 1024) / 1024 });
  const lines = (start, length, draw) =>
    Array.from({ length: length / step + 2 }, (_, index) => draw((start % step) + index * step));
  return [
    ...lines(origin.x, view.width, (x) => `M${x} 0V${view.height}`),
    ...lines(origin.y, view.height, (y) => `M0 ${y}H${view.width}`),
  ].join('');
};

/** Land, water and borders from the bundled tiles. The overview stands in until the detailed ones load. */
const Ground = ({ view }) => {
  const colors = useColors();
  const overview = useOverview();
  const wantsDetail = view.zoom >= DETAIL_ZOOM && view.zoom < FADES.detail + FADE_ZOOMS;
  const loaded = useTiles(wantsDetail ? tilesInView(view, DETAIL_ZOOM) : []);
  const detail = wantsDetail && loaded;
  const tiles = detail || Object.entries(overview?.tiles ?? {}).map(([name, tile]) => ({ name, ...tile }));
  const fade = Math.min(1, Math.max(0, (view.zoom - FADES[detail ? 'detail' : 'overview']) / FADE_ZOOMS));
  const cover = detail || overview ? fade : 1;

  const drawTile = ({ name, land, lakes, rivers, borders }) => {
    const [zoom, x, y] = name.split('-').map(Number);
    const corner = toScreen(view, { x: x / 2 ** zoom, y: y / 2 ** zoom });
    const scale = worldSize(view.zoom - zoom) / TILE_EXTENT;
    return (
      <G key={name} transform={`translate(${corner.x} ${corner.y}) scale(${scale})`} fill="none" strokeLinejoin="round">
        <Path d={land} fill={colors.mapLand} />
        <Path d={rivers} stroke={colors.mapWater} strokeWidth={1.5 / scale} />
        <Path d={lakes} fill={colors.mapWater} />
        <Path d={borders} stroke={colors.idle} strokeWidth={0.8 / scale} />
      </G>
    );
  };

  return (
    <>
      <Rect width={view.width} height={view.height} fill={colors.mapWater} />
      {cover < 1 && tiles.map(drawTile)}
      {cover > 0 && (
        <G opacity={cover}>
          <Rect width={view.width} height={view.height} fill={colors.mapLand} />
          <Path d={gridPath(view)} stroke={colors.idle} strokeOpacity={0.2} />
        </G>
      )}
    </>
  );
};

export default Ground;
