import { createContext, use, useMemo } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ billing = null, notifier = null, children }) {
  const services = useMemo(() => ({ billing, notifier }), [billing, notifier]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** `{ billing, notifier }`; each is null unless the entry point handed it in. */
export const useServices = () => use(ServicesContext);
