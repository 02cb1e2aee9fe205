import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { distanceMeters, headingDegrees } from '#domain/geo.js';
import { isFarFrom, movePin } from '#domain/pin.js';
import { useTranslation } from '../../localization/useTranslation';
import { locate } from '../../services/location';
import { makeStyles } from '../../styles';
import { Announced, Button, IconButton, Notice, Row, Stack, Text } from '../ui';
import { ApproximatePill } from './ApproximatePill';
import { MapSurface } from './MapSurface';
import { METERS_PER_FOOT, shifted, usDistance } from './projection';
import { useGoogleMap } from './useGoogleMap';

const STEP = 10 * METERS_PER_FOOT;
const NUDGES = [
  { way: 'west', icon: 'arrow-left', by: { east: -STEP } },
  { way: 'north', icon: 'arrow-up', by: { north: STEP } },
  { way: 'south', icon: 'arrow-down', by: { north: -STEP } },
  { way: 'east', icon: 'arrow-right', by: { east: STEP } },
];
const COMPASS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'];
// Two corners of the lower 48 states.
const COUNTRY = [
  { lat: 25, lng: -124 },
  { lat: 49, lng: -67 },
];
const ROUGH_FIX_METERS = 100;
const LARGEST_TEXT_BESIDE_ARROWS = 1.1;

/**
 * A pin to drag, tap, nudge or take from the device. The map opens on the first `pin`, so give the editor a new
 * `key` for a new address. Send `pinOf(pin)` to the server.
 * @param centre the ZIP's centre, to question a pin that is far from it
 * @param canLocate false for someone who isn't at the site
 */
export function PinEditor({ pin, onChange, centre, height = 250, canLocate = true }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const google = useGoogleMap();
  const besideArrows = useWindowDimensions().fontScale <= LARGEST_TEXT_BESIDE_ARROWS;
  const [start, setStart] = useState(pin);
  const [locating, setLocating] = useState(null);
  const move = (point) => onChange(movePin(pin, point, { onImagery: Boolean(google) }));

  async function jumpToDevice() {
    setLocating('busy');
    const { problem, lat, lng, accuracy } = await locate();
    if (problem) return setLocating(problem);
    const rough = accuracy > ROUGH_FIX_METERS;
    setLocating(rough ? 'rough' : null);
    setStart({ lat, lng });
    onChange({ lat, lng, pinSource: rough ? 'plain_map' : 'device' });
  }

  // On a phone, Google's marker lifts only after a long press.
  const hint = !google ? 'plain' : Platform.OS === 'web' ? 'drag' : 'hold';
  const whereabouts = describeMove(t, start, pin);
  return (
    <Stack style={styles.grow}>
      {locating && locating !== 'busy' && <Notice tone="warning" message={t(`map.location.${locating}`)} />}
      {isFarFrom(centre, pin) && (
        <Notice
          tone="warning"
          message={t('map.far', { distance: distanceText(t, distanceMeters(centre, pin)) })}
        />
      )}
      <MapSurface
        google={google}
        frame={start.unplaced ? COUNTRY : [start]}
        pin={pin}
        onMove={move}
        height={height}
        style={styles.grow}
      >
        {canLocate && (
          <Button
            size="small"
            variant="outline"
            icon="crosshair"
            title={t('map.useLocation')}
            busy={locating === 'busy'}
            onPress={jumpToDevice}
            style={styles.locate}
          />
        )}
      </MapSurface>
      <Row wrap={!besideArrows} gap="xs">
        <Stack flex={besideArrows} gap={2} style={!besideArrows && styles.wholeLine}>
          <Text aria-live="polite" variant="label">
            {whereabouts}
          </Text>
          {pin !== start && <Announced live text={whereabouts} />}
          <ApproximatePill pin={pin} />
        </Stack>
        {NUDGES.map(({ way, icon, by }) => (
          <IconButton
            key={way}
            variant="soft"
            icon={icon}
            label={t('map.nudge', { way: t(`map.way.${way}`) })}
            onPress={() => move(shifted(pin, by))}
          />
        ))}
      </Row>
      <Text variant="small" color="quiet">
        {t(`map.hint.${hint}`)}
      </Text>
    </Stack>
  );
}

function distanceText(t, meters) {
  const distance = usDistance(meters);
  return t(`map.distance.${distance.unit}`, distance);
}

function describeMove(t, start, pin) {
  const meters = distanceMeters(start, pin);
  if (meters < METERS_PER_FOOT) return t(`map.source.${pin.pinSource}`);
  const way = COMPASS[Math.round(headingDegrees(start, pin) / 45) % COMPASS.length];
  return t('map.moved', { distance: distanceText(t, meters), way: t(`map.way.${way}`) });
}

const useStyles = makeStyles(({ space, radius, shadow }) => ({
  grow: { flexGrow: 1 },
  wholeLine: { width: '100%', paddingBottom: space.xs },
  locate: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    maxWidth: '75%',
    borderRadius: radius.round,
    borderColor: 'transparent',
    boxShadow: shadow.card,
  },
}));
