export const profileHandlers = {
  /** The payload is `{ displayName }` or `{ language }`. */
  profile: {
    send: (payload, { api }) => api.updateCurrentUser({ body: payload }),
  },
};
