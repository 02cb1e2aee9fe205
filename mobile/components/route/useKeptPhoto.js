import { useEffect, useState } from 'react';
import { photoFiles } from '../../services/photoFiles';

/** The address of a queued change's photo, once it has been found. */
export function useKeptPhoto(name) {
  const [found, setFound] = useState(null);
  useEffect(() => {
    if (name) photoFiles.uriOf(name).then((uri) => setFound({ name, uri }), console.warn);
  }, [name]);
  return found && found.name === name ? found.uri : null;
}
