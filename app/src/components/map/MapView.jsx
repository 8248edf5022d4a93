import clsx from 'clsx';
import { useEffect, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { project } from '../../../../domain/mercator.js';
import { formatDistance } from '../../helpers/format';
import { useColors } from '../../helpers/theme';
import IconButton from '../IconButton';
import Text from '../Text';
import { useLatest } from '../use-latest';
import { ZOOMS, cameraAt, cameraFitting, isInView, moved, pinAt, scaleOf, toScreen } from './camera';
import Ground from './Ground';
import Marker from './Marker';
import PlaceLabels from './PlaceLabels';
import { useMapGestures } from './use-map-gestures';

const MOST_MARKERS = 40;
const ALL_OF_AFRICA = [{ lat: 35, lng: -15 }, { lat: -33, lng: 48 }]; // prettier-ignore

const crowds = (one, other) => Math.abs(one.x - other.x) < 110 && Math.abs(one.y - other.y) < 44;

/**
 * The app's one map, on bundled tiles. It fills its parent unless it has a `height`, and shows `centre` at `zoom`, or
 * else all its `markers`: `{id, lat, lng, label, icon?, selected?, onPress?, fromZoom?}`. `line` is two pins, and `places`
 * are more names to show. With `onCentreChange`, a tap moves the centre too. Its `ref` has `moveTo(pin, zoom)`.
 */
const MapView = ({ ref, height, centre, zoom = ZOOMS.town, markers = [], line, places, onCentreChange, children }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const [size, setSize] = useState(null);
  // Until someone moves the map, it follows its props.
  const [chosen, setChosen] = useState(null);
  const camera =
    chosen ?? (centre ? cameraAt(centre, zoom) : size && cameraFitting(markers.length ? markers : ALL_OF_AFRICA, size));
  const view = size && { ...camera, ...size };

  const move = useLatest((step) => setChosen((last) => moved(last ?? camera, step)));
  const centreOn = useLatest(({ x, y }) => onCentreChange && move({ dx: size.width / 2 - x, dy: size.height / 2 - y }));
  const gestures = useMapGestures(move, centreOn);
  useImperativeHandle(ref, () => ({ moveTo: (pin, closeness) => setChosen(cameraAt(pin, closeness)) }), []);

  const report = useLatest(onCentreChange);
  useEffect(() => {
    if (chosen) report(pinAt(chosen));
  }, [chosen, report]);

  const place = (pin) => toScreen(view, project(pin));
  const shown = (view ? markers : [])
    .map((marker) => ({ ...marker, at: place(marker) }))
    .filter(({ at, fromZoom = 0 }) => isInView(view, at) && view.zoom >= fromZoom)
    .sort((one, other) => Boolean(one.selected) - Boolean(other.selected))
    .slice(-MOST_MARKERS);
  const [from, to] = view && line ? line.map(place) : [];
  const scale = view && scaleOf(view);

  return (
    // East stays on the right in every language.
    <View
      dir="ltr"
      role="group"
      aria-label={t('map.label')}
      className={clsx('select-none overflow-hidden', height ? 'rounded-card' : 'flex-1')}
      style={{ height, direction: 'ltr' }}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {view && (
        <>
          <View
            testID="map-surface"
            pointerEvents="box-only"
            className="absolute inset-0"
            style={{ touchAction: 'none' }}
            {...gestures}
          >
            <Svg width={size.width} height={size.height}>
              <Ground view={view} />
              <PlaceLabels view={view} places={places} taken={shown.map(({ at }) => at)} />
              {from && (
                <Line
                  x1={from.x}
                  y1={from.y}
                  x2={to.x}
                  y2={to.y}
                  stroke={colors.primary}
                  strokeWidth={2.5}
                  strokeDasharray="6 6"
                />
              )}
            </Svg>
          </View>
          {shown.map(({ id, ...marker }, index) => (
            <Marker
              key={id}
              {...marker}
              named={marker.selected || !shown.slice(index + 1).some(({ at }) => crowds(at, marker.at))}
            />
          ))}
          <View pointerEvents="none" className="absolute bottom-1 end-2 start-3 flex-row items-end justify-between">
            <View
              accessible
              role="img"
              aria-label={t('map.scale', { distance: formatDistance(scale.km) })}
              className="pb-1"
            >
              <Text variant="meta" color="heading">
                {formatDistance(scale.km)}
              </Text>
              <View className="h-1.5 border-x border-b border-heading" style={{ width: scale.points }} />
            </View>
            <Text variant="meta" color="body" allowFontScaling={false} style={{ fontSize: 10 }}>
              {t('map.credit')}
            </Text>
          </View>
          <View className="absolute end-2 top-2 rounded-full border border-field-border bg-surface">
            <IconButton
              icon="add"
              label={t('map.zoomIn')}
              disabled={camera.zoom >= ZOOMS.max}
              onPress={() => move({ zoomBy: 1 })}
            />
            <IconButton
              icon="remove"
              label={t('map.zoomOut')}
              disabled={camera.zoom <= ZOOMS.min}
              onPress={() => move({ zoomBy: -1 })}
            />
          </View>
        </>
      )}
      {children}
    </View>
  );
};

export default MapView;
