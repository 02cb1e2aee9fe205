import { useCallback, useEffect, useState } from 'react';
import { useGetConfigQuery } from '../../store/endpoints/session';

const Loading = () => null;

/** `{Canvas, props}` for Google's map, or null with no key or when it won't load. Its code is fetched on first use. */
export function useGoogleMap() {
  const apiKey = useGetConfigQuery().data?.googleMapsApiKey;
  const [loaded, setLoaded] = useState({ default: Loading });
  const onFail = useCallback(() => setLoaded(null), []);

  useEffect(() => {
    if (apiKey) import('./GoogleMap').then(setLoaded, onFail);
  }, [apiKey, onFail]);

  return apiKey && loaded ? { Canvas: loaded.default, props: { apiKey, onFail } } : null;
}
