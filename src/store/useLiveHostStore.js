import { create } from 'zustand';

/**
 * Connects a Reader's host button to its host bar. `routeKey` names that Reader, since the stack
 * can hold several. It is not persisted: a killed app's session ends after the grace period.
 */
export const useLiveHostStore = create((set) => ({
  session: null,
  routeKey: null,
  sheetRouteKey: null,
  startHosting: (session, routeKey) => set({ session, routeKey }),
  stopHosting: (code) =>
    set((state) =>
      state.session?.code === code ? { session: null, routeKey: null, sheetRouteKey: null } : state,
    ),
  openSheet: (sheetRouteKey) => set({ sheetRouteKey }),
  closeSheet: () => set({ sheetRouteKey: null }),
}));
