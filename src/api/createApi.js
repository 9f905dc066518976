import { ApiError } from './ApiError';
import { mapOperations } from './createPublicApi';

/** Wraps `publicApi` so that each request carries the identity's token and survives its expiry. */
export function createApi({ publicApi, identity, tokens }) {
  return mapOperations(publicApi, (operation) => async (request) => {
    const { userId } = identity.store.getState();

    const assertSameIdentity = () => {
      if (identity.store.getState().userId === userId) return;
      throw new ApiError({ code: 'identity_changed', detail: 'userId changed during the request' });
    };

    const sendRequest = async (token) => {
      assertSameIdentity();
      const data = await operation({ ...request, token });
      assertSameIdentity();
      return data;
    };

    const token = await tokens.getToken();
    try {
      return await sendRequest(token);
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendRequest(await tokens.renewToken(token));
    }
  });
}
