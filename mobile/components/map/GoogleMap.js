import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from '../../hooks';
import { useTranslation } from '../../localization/useTranslation';
import { useTheme } from '../../styles';
import { StopMarker } from './Markers';
import { zoomOf } from './projection';

const MIDDLE = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const cameraOn = (view) => ({ center: coordinateOf(view), zoom: zoomOf(view), heading: 0, pitch: 0 });

/** Google's map on a phone. It takes the props that MapSurface lists. */
export default function GoogleMap({ home, pin, stops, onMove, onPressStop }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const map = useRef(null);
  const { lat, lng, scale } = home;
  const aim = useReducedMotion() ? 'setCamera' : 'animateCamera';
  useEffect(() => map.current?.[aim](cameraOn({ lat, lng, scale })), [lat, lng, scale, aim]);

  const movable = Boolean(onMove);
  const move = ({ nativeEvent: { coordinate, action } }) =>
    action !== 'marker-press' && onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      mapType={pin ? 'hybrid' : 'standard'}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      initialCamera={cameraOn(home)}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={move}
      onPoiClick={move}
      style={StyleSheet.absoluteFill}
    >
      {stops.length > 1 && (
        <Polyline coordinates={stops.map(coordinateOf)} strokeColor={colors.primary} strokeWidth={3} />
      )}
      {stops.map((stop) => (
        <Marker
          key={`${stop.id} ${stop.label}`}
          accessibilityLabel={t('map.stop', { number: stop.label })}
          coordinate={coordinateOf(stop)}
          anchor={MIDDLE}
          onPress={() => onPressStop?.(stop)}
        >
          <StopMarker number={stop.label} />
        </Marker>
      ))}
      {pin && (
        <Marker
          accessibilityLabel={t('map.pin')}
          coordinate={coordinateOf(pin)}
          draggable={movable}
          onDragEnd={move}
        />
      )}
    </MapView>
  );
}
