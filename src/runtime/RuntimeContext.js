import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const RuntimeContext = createContext(null);

/** The platform services that the entry point passed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}

/** The result of `createRuntime`: `{ api, account, connection, identity, queue, realtime }`. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
