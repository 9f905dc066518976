import { waitFor } from '@testing-library/react-native';

import { createSocket } from '../services/socket';
import { callApi, claimParts, createGroup, createUser, getBoard } from '../../dev/testing/api';
import { FAULTS, startPhone } from '../../dev/testing/testPhone';

const waitUntil = (assertion) => waitFor(assertion, { timeout: 15000 });
const countRegistrations = (phone) =>
  phone.requests.filter((request) => request === 'POST /api/users').length;

async function startPhoneWithQueuedMark() {
  const user = await createUser('Ayşe');
  const group = await createGroup(user);
  await claimParts(user, group, [7]);
  const phone = await startPhone({ user });
  await phone.loadBoard(group);
  phone.setConnected(false);
  await phone.markPart(group, 7);
  return { user, group, phone };
}

describe('first launch', () => {
  test('keeps the generated recovery code across a kill', async () => {
    const phone = await startPhone();
    const { recoveryCode } = phone.getIdentity();

    await phone.restart();

    expect(recoveryCode).toMatch(/^[0-9A-HJKMNP-TV-Z]{20}$/);
    expect(phone.getIdentity().recoveryCode).toBe(recoveryCode);
  });

  test('sends nothing before onboarding ends', async () => {
    const phone = await startPhone();

    await expect(phone.runtime.api.listGroups()).rejects.toMatchObject({ code: 'not_onboarded' });

    expect(phone.requests).toEqual([]);
  });

  test('completes offline and registers once the server is reachable', async () => {
    const phone = await startPhone({ isConnected: false });
    await phone.runtime.account.completeOnboarding('Ayşe');

    phone.setConnected(true);

    await waitUntil(() => expect(phone.getIdentity().isRegistered).toBe(true));
    expect(await phone.runtime.api.getCurrentUser()).toMatchObject({ displayName: 'Ayşe' });
  });

  test('repeats a registration whose response was lost', async () => {
    const phone = await startPhone();
    phone.writeFaults.push(FAULTS.timeoutAfterCommit);

    await phone.runtime.account.completeOnboarding('Ayşe');

    await waitUntil(() => expect(phone.getIdentity().isRegistered).toBe(true));
    expect(countRegistrations(phone)).toBe(2);
  });
});

describe('tokens', () => {
  test('concurrent requests share one silent renewal', async () => {
    const phone = await startPhone({ user: { ...(await createUser()), token: 'invalid' } });
    const { api } = phone.runtime;

    expect(await Promise.all([api.listGroups(), api.listPlans()])).toEqual([[], []]);

    expect(phone.requests.filter((request) => request.startsWith('POST'))).toEqual([
      'POST /api/tokens',
    ]);
  });

  test('the socket connects after its token is rejected', async () => {
    const user = { ...(await createUser()), token: 'invalid' };

    const phone = await startPhone({ user, createSocket });

    await waitUntil(() => expect(phone.runtime.realtime.isConnected()).toBe(true));
  });

  test('an untyped 404 during renewal does not clear the phone', async () => {
    const user = await createUser();
    const phone = await startPhone({ user });
    phone.writeFaults.push(FAULTS.tokenExpired, FAULTS.proxyNotFound);

    await expect(phone.runtime.api.updateCurrentUser({ body: {} })).rejects.toThrow();

    expect(phone.getIdentity()).toMatchObject({ userId: user.id, isOnboarded: true });
  });
});

describe('deletion', () => {
  test('leaves nothing of the user in storage', async () => {
    const { user, phone } = await startPhoneWithQueuedMark();
    await phone.drainQueue();

    await phone.runtime.account.deleteData();

    expect(JSON.stringify([...phone.storage.entries])).not.toContain(user.id);
    expect(phone.clearDeviceData).toHaveBeenCalled();
  });

  test("returns the user's other phone to first launch at once", async () => {
    const user = await createUser();
    const phone = await startPhone({ user, createSocket });
    await waitUntil(() => expect(phone.runtime.realtime.isConnected()).toBe(true));

    await callApi(user, 'DELETE', '/api/users/me');

    await waitUntil(() => expect(phone.getIdentity().isOnboarded).toBe(false));
  });

  test('a phone that was offline never registers the deleted user again', async () => {
    const { user, phone } = await startPhoneWithQueuedMark();
    await callApi(user, 'DELETE', '/api/users/me');

    phone.setConnected(true);

    await waitUntil(() => expect(phone.getIdentity().isOnboarded).toBe(false));
    expect(countRegistrations(phone)).toBe(0);
    expect(phone.getQueue()).toEqual({ writes: [], reports: [] });
  });
});

describe('restore', () => {
  test("sends the current identity's queue first", async () => {
    const { user, group, phone } = await startPhoneWithQueuedMark();
    const { recoveryCode } = await createUser();
    phone.writeFaults.push(FAULTS.serverError);
    phone.isConnected = true;
    await phone.runtime.connection.probeServer();
    await phone.runtime.queue.flush();

    const preparation = await phone.runtime.account.prepareRestore(recoveryCode);

    expect(preparation.hasCurrentData).toBe(true);
    expect((await getBoard(user, group)).parts[6].state).toBe('read');
  });

  test('is refused while the queue cannot be sent', async () => {
    const { phone } = await startPhoneWithQueuedMark();
    const { recoveryCode } = await createUser();
    phone.writeFaults.push(FAULTS.serverError, undefined, FAULTS.serverError);
    phone.isConnected = true;
    await phone.runtime.connection.probeServer();
    await phone.runtime.queue.flush();

    await expect(phone.runtime.account.prepareRestore(recoveryCode)).rejects.toMatchObject({
      code: 'writes_unsent',
    });
  });

  test("drops the previous identity's cached data", async () => {
    const { group, phone } = await startPhoneWithQueuedMark();
    await phone.drainQueue();
    const { account } = phone.runtime;

    await account.restore(await account.prepareRestore((await createUser()).recoveryCode));

    expect(JSON.stringify([...phone.storage.entries])).not.toContain(group.id);
  });
});

test('adopts a name that was set on another phone', async () => {
  const user = await createUser('Ayşe');
  await callApi(user, 'PATCH', '/api/users/me', { displayName: 'Ayşe Yılmaz' });

  const phone = await startPhone({ user });

  await waitUntil(() => expect(phone.getIdentity().displayName).toBe('Ayşe Yılmaz'));
});
