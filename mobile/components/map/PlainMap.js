import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../localization/useTranslation';
import { haptics } from '../../services/haptics';
import { makeStyles, size as sizes } from '../../styles';
import { IconButton, Stack, Touchable } from '../ui';
import { PIN_SIZE, PinMarker, StopMarker } from './Markers';
import { PlainGround } from './PlainGround';
import { clampScale, offsetOf, slid } from './projection';
import { DRAGGABLE, useDrag } from './useDrag';

const STILL = { x: 0, y: 0 };
const STOP_SPACING = 24;

/** The map for a server with no Google key: a measured grid. It takes the props that MapSurface lists. */
export function PlainMap({ size, home, pin, stops, onMove, onPressStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [moved, setMoved] = useState(null);
  const [carried, setCarried] = useState(null);
  const homeKey = `${home.lat},${home.lng}`;
  const current = (state) => (state?.homeKey === homeKey ? state : { ...home, homeKey });
  const view = current(moved);

  const steer = ({ x = 0, y = 0, pinch }) =>
    setMoved((state) => {
      const from = current(state);
      return { ...from, ...slid(from, { x: -x, y: -y }, from.scale), scale: clampScale(from.scale / pinch) };
    });
  const groundDrag = useDrag({
    onDrag: steer,
    onEnd: (tap) =>
      tap && onMove(slid(view, { x: tap.x - size.width / 2, y: tap.y - size.height / 2 }, view.scale)),
  });

  function placeOf(point, shift = STILL) {
    const { x, y } = offsetOf(point, view);
    return { x: x + shift.x + size.width / 2, y: y + shift.y + size.height / 2 };
  }
  const pinPlace = pin && placeOf(pin, carried ?? STILL);
  const stopPlaces = spreadOut(stops.map((stop) => placeOf(stop)));

  return (
    <>
      <PlainGround
        size={size}
        scale={view.scale}
        anchor={placeOf(home)}
        markAnchor={Boolean(onMove)}
        trail={onMove ? [placeOf(home), pinPlace] : stopPlaces}
      />
      {onMove && <View testID="map-ground" style={[styles.cover, DRAGGABLE]} {...groundDrag} />}
      {stops.map((stop, index) => (
        <Stop key={stop.id} stop={stop} place={stopPlaces[index]} onPress={onPressStop} />
      ))}
      {pin && (
        <Pin
          place={pinPlace}
          lifted={Boolean(carried)}
          onCarry={setCarried}
          onDrop={onMove && ((shift) => onMove(slid(pin, shift, view.scale)))}
        />
      )}
      {onMove && (
        <Stack gap="xs" style={styles.zoom}>
          <IconButton
            variant="card"
            icon="plus"
            label={t('map.zoomIn')}
            onPress={() => steer({ pinch: 2 })}
          />
          <IconButton
            variant="card"
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => steer({ pinch: 0.5 })}
          />
        </Stack>
      )}
    </>
  );
}

/** Stops at one ZIP centre would hide each other, so each steps aside from those before it. */
function spreadOut(places) {
  const taken = [];
  for (const { x, y } of places) {
    const place = { x, y };
    const isCovered = (other) => Math.hypot(other.x - place.x, other.y - place.y) < STOP_SPACING;
    for (let turn = 1; taken.some(isCovered); turn += 1) {
      const reach = STOP_SPACING * Math.sqrt(turn / 2 + 0.6);
      Object.assign(place, { x: x + reach * Math.cos(turn), y: y + reach * Math.sin(turn) });
    }
    taken.push(place);
  }
  return taken;
}

function Pin({ place, lifted, onCarry, onDrop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shift = useRef(STILL);
  const carry = (next) => onCarry((shift.current = next));
  const drag = useDrag({
    onStart() {
      haptics.select();
      carry(STILL);
    },
    onDrag: ({ x, y }) => carry({ x: shift.current.x + x, y: shift.current.y + y }),
    onEnd(tap) {
      if (!tap) onDrop(shift.current);
      carry(null);
    },
  });
  const position = { left: place.x - PIN_SIZE.width / 2, top: place.y - PIN_SIZE.height };
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.pin')}
      style={[styles.pin, position, onDrop && DRAGGABLE]}
      {...(onDrop && drag)}
    >
      <View style={styles.untouchable}>
        <PinMarker lifted={lifted} />
      </View>
    </View>
  );
}

function Stop({ stop, place, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = { left: place.x - sizes.target / 2, top: place.y - sizes.target / 2 };
  const Frame = onPress ? Touchable : View;
  const button = onPress && {
    'aria-label': t('map.stop', { number: stop.label }),
    onPress: () => onPress(stop),
  };
  return (
    <Frame style={[styles.stop, position]} {...button}>
      <StopMarker number={stop.label} />
    </Frame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  cover: { position: 'absolute', inset: 0 },
  pin: { position: 'absolute', ...PIN_SIZE },
  untouchable: { pointerEvents: 'none' },
  stop: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
}));
