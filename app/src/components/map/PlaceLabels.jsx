import { useMemo } from 'react';
import { Circle, G, Text } from 'react-native-svg';
import { PLACE_RANKS } from '../../../../domain/places.js';
import { useOverview, useTownsAround } from '../../controllers/places';
import { FONTS } from '../../helpers/fonts';
import { useColors } from '../../helpers/theme';
import { TYPE } from '../../helpers/tokens';
import { pinAt, worldSize } from './camera';
import { chooseLabels, withPoints } from './labels';

const TOWNS_FROM_ZOOM = 6;

/** The names of the towns in view, and of `places` besides. `taken` are points that markers cover. */
const PlaceLabels = ({ view, places, taken }) => {
  const colors = useColors();
  const cities = useOverview()?.cities;
  const halfViewDegrees = (Math.max(view.width, view.height) * 180) / worldSize(view.zoom);
  const towns = useTownsAround(view.zoom >= TOWNS_FROM_ZOOM ? pinAt(view) : null, halfViewDegrees);
  const all = useMemo(() => withPoints([...(cities ?? []), ...towns, ...(places ?? [])]), [cities, towns, places]);

  return chooseLabels(all, view, taken).map(({ key, name, rank, at }) => {
    const isLarge = rank <= PLACE_RANKS.largeTown;
    return (
      <G key={key} transform={`translate(${at.x} ${at.y})`}>
        <Circle r={isLarge ? 3 : 2} fill={colors.secondary} />
        <Text
          y={16}
          textAnchor="middle"
          fontSize={TYPE.meta.fontSize}
          fill={colors.body}
          {...FONTS[isLarge ? 'bold' : 'regular']}
        >
          {name}
        </Text>
      </G>
    );
  });
};

export default PlaceLabels;
