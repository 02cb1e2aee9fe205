import { makeStyles } from '../../styles';
import { Text } from '../ui';
import { ApproximatePill } from './ApproximatePill';
import { MapSurface } from './MapSurface';
import { useGoogleMap } from './useGoogleMap';

/**
 * A map to look at. It holds still, so that the page scrolls over it.
 * @param pin `{lat, lng, pinSource}`, such as a job
 * @param stops instead of a pin: `{id, lat, lng, label}` in route order, with `onPressStop(stop)`
 */
export function PinMap({ pin, stops, height = 170, ...rest }) {
  const styles = useStyles();
  const google = useGoogleMap();
  const frame = pin ? [pin] : stops;
  if (frame.length === 0) return null;
  return (
    <MapSurface google={google} frame={frame} pin={pin} stops={stops} height={height} {...rest}>
      {pin && <ApproximatePill pin={pin} style={styles.approximate} />}
      {pin && !google && (
        <Text
          selectable
          variant="caption"
          color="quiet"
          maxFontSizeMultiplier={1.3}
          style={styles.coordinates}
        >
          {`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}
        </Text>
      )}
    </MapSurface>
  );
}

const useStyles = makeStyles(({ space }) => ({
  approximate: { position: 'absolute', top: space.sm, left: space.sm },
  coordinates: { position: 'absolute', right: space.ms, bottom: space.ms },
}));
