import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the app is in the background, where nobody sees what it shows. */
export const useIsAppActive = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
