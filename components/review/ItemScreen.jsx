import { Screen } from '@/components/ui';

/** The screen of a queue's open item. It needs a way back only where it covers the queue. */
export default function ItemScreen({ selection, ...screen }) {
  return <Screen wide back={!selection.isSideBySide && selection.close} {...screen} />;
}
