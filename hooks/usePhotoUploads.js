import { useState } from 'react';

import { profileApi } from '@/src/api/profile';

import { useProfileChange } from './useProfileChange';

/** Adds picked photos to the profile in turn. After a failure the rest wait for `retry`. */
export function usePhotoUploads() {
  const [waiting, setWaiting] = useState([]);
  const [error, setError] = useState(null);
  const { mutateAsync } = useProfileChange(profileApi.addPhoto);

  function upload(uris) {
    setWaiting(uris);
    setError(null);
    if (uris.length > 0) mutateAsync(uris[0]).then(() => upload(uris.slice(1)), setError);
  }

  return { uploading: error ? [] : waiting, error, upload, retry: () => upload(waiting) };
}
