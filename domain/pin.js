import { distanceMeters, FAR_PIN_METERS } from './geo.js';

const DEVICE_NUDGE_METERS = 100;

/** A pin that was set with no imagery and no GPS may be far from the real spot. */
export const isApproximate = ({ pinSource }) => pinSource === 'plain_map' || pinSource === 'zip_centre';

export const isFarFrom = (centre, pin) => Boolean(centre) && distanceMeters(centre, pin) > FAR_PIN_METERS;

/**
 * The pin after someone moves it to `point`. A pin from the device stays one while it is near `fix`,
 * the place that the device gave, so that many small nudges can't carry it away.
 */
export function movePin(pin, point, { onImagery }) {
  const fix = pin.fix ?? (pin.pinSource === 'device' ? { lat: pin.lat, lng: pin.lng } : undefined);
  const nearFix = fix && distanceMeters(fix, point) < DEVICE_NUDGE_METERS;
  const byHand = onImagery ? 'dragged' : 'plain_map';
  return { lat: point.lat, lng: point.lng, pinSource: nearFix ? 'device' : byHand, fix };
}

const MIDDLE_OF_US = { lat: 39.83, lng: -98.58 };

/** The first pin for a reply from POST /geocode. With no match it is `unplaced` until someone moves it. */
export const startingPin = (place) =>
  place.lat === null ? { ...MIDDLE_OF_US, pinSource: 'zip_centre', unplaced: true } : pinOf(place);

/** What the server is told of a pin. */
export const pinOf = ({ lat, lng, pinSource }) => ({ lat, lng, pinSource });
