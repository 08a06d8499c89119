import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { photoSources } from '@/src/services/photoSources';
import { haptics } from '@/src/utils/haptics';

/**
 * Picks photos. `cameraAccess` turns 'unasked' when the system's prompt needs explaining first,
 * and 'denied' when the library has opened in the camera's place.
 */
export function usePhotoPicker({ facing, most, onPicked }) {
  const [cameraAccess, setCameraAccess] = useState(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (source) => source(),
    onError: () => haptics.error(),
  });

  const library = () => photoSources.library(most);

  function cameraIf(granted) {
    setCameraAccess(granted ? 'granted' : 'denied');
    return granted ? photoSources.camera(facing) : library();
  }

  async function cameraOnceExplained() {
    const { granted, canAskAgain } = await photoSources.cameraPermission();
    if (granted || !canAskAgain) return cameraIf(granted);
    setCameraAccess('unasked');
    return [];
  }

  const cameraAfterAsking = async () => cameraIf((await photoSources.askForCamera()).granted);

  const pickFrom = (source) => () =>
    mutate(source, { onSuccess: (uris) => uris.length > 0 && onPicked(uris) });

  return {
    cameraAccess,
    isPending,
    error,
    openLibrary: pickFrom(library),
    openCamera: pickFrom(cameraOnceExplained),
    askForCamera: pickFrom(cameraAfterAsking),
  };
}
