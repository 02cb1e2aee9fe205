import { APIProvider, Map, Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect } from 'react';
import { useTranslation } from '../../localization/useTranslation';
import { zoomOf } from './projection';

const FILL = { position: 'absolute', inset: 0 };

const positionOf = ({ lat, lng }) => ({ lat, lng });

/** Google's map in a browser. It takes the props that MapSurface lists, with `apiKey` and `onFail`. */
export default function GoogleMap({ apiKey, onFail, home, pin, stops, onMove, onPressStop }) {
  const { t, language } = useTranslation();
  const movable = Boolean(onMove);

  // Google reports a refused key by calling this global.
  useEffect(() => {
    window.gm_authFailure = onFail;
  }, [onFail]);

  return (
    <APIProvider apiKey={apiKey} language={language} onError={onFail}>
      <Map
        style={FILL}
        defaultCenter={positionOf(home)}
        defaultZoom={Math.floor(zoomOf(home))}
        mapTypeId={pin ? 'hybrid' : 'roadmap'}
        tilt={0}
        disableDefaultUI
        zoomControl={movable}
        clickableIcons={false}
        gestureHandling={movable ? 'greedy' : 'none'}
        onClick={({ detail }) => detail.latLng && onMove?.(detail.latLng)}
      >
        <Follow {...home} />
        {stops.map((stop) => (
          <Marker
            key={stop.id}
            position={positionOf(stop)}
            label={String(stop.label)}
            title={t('map.stop', { number: stop.label })}
            onClick={() => onPressStop?.(stop)}
          />
        ))}
        {pin && (
          <Marker
            position={positionOf(pin)}
            title={t('map.pin')}
            draggable={movable}
            onDragEnd={({ latLng }) => onMove(latLng.toJSON())}
          />
        )}
      </Map>
    </APIProvider>
  );
}

function Follow({ lat, lng, scale }) {
  const map = useMap();
  useEffect(() => {
    map?.moveCamera({ center: { lat, lng }, zoom: Math.floor(zoomOf({ lat, scale })) });
  }, [map, lat, lng, scale]);
  return null;
}
