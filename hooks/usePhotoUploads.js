import { useEffect, useRef, useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { profileApi } from '@/src/api/profile';

import { useProfileChange } from './useProfileChange';

/**
 * Adds picked photos to the profile in turn. After a failure the rest wait for `retry`.
 * Uploads outlive their screen, and then a failure is told in a toast.
 */
export function usePhotoUploads() {
  const toast = useToast();
  const [waiting, setWaiting] = useState([]);
  const [error, setError] = useState(null);
  const { mutateAsync } = useProfileChange(profileApi.addPhoto);

  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  function report(failure) {
    if (isShown.current) setError(failure);
    else toast({ tone: 'error', title: 'A photo wasn’t added', message: failure.message });
  }

  function upload(uris) {
    setWaiting(uris);
    setError(null);
    if (uris.length > 0) mutateAsync(uris[0]).then(() => upload(uris.slice(1)), report);
  }

  return { uploading: error ? [] : waiting, error, upload, retry: () => upload(waiting) };
}
