import { screen, waitFor } from '@testing-library/react-native';

import { createGroup, createUser } from '../../../dev/testing/api';
import { pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { startUnreachableServer } from '../../../dev/testing/unreachableServer';

test("shares the user's records as a JSON file", async () => {
  const user = await createUser('Ayşe');
  await createGroup(user);
  const { services } = await renderApp({ user, route: ['Settings'] });

  await pressText('Export my data');

  await waitFor(() => expect(services.sharing.calls).toHaveLength(1));
  const [{ fileName, content }] = services.sharing.calls;
  expect(fileName).toMatch(/^halka-my-data-\d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(content)).toMatchObject({
    user: { displayName: 'Ayşe' },
    memberships: [{ groupName: 'Aile Hatmi' }],
  });
});

test('says so when the server cannot be reached', async () => {
  const services = { apiUrl: await startUnreachableServer() };
  await renderApp({ user: await createUser('Ayşe'), route: ['Settings'], services });

  await pressText('Export my data');

  expect(await screen.findByText(/Halka cannot be reached/)).toBeOnTheScreen();
});
