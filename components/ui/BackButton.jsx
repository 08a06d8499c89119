import { useGoBack } from '@/hooks/useGoBack';

import IconButton from './IconButton';

/** `back` is a function to call, or where to go if there is no history (true for home). */
export default function BackButton({ back, variant }) {
  const goBack = useGoBack(typeof back === 'string' ? back : undefined);
  const onPress = typeof back === 'function' ? back : goBack;
  return (
    <IconButton icon="chevron-back" label="Back" variant={variant} onPress={() => onPress()} />
  );
}
