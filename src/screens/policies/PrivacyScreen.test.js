import { Linking } from 'react-native';

import { pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

test("opens the operator's details in the app's language", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { services } = await renderApp({ language: 'nl', route: ['Privacy'] });

  await pressText('Exploitant en contact');

  expect(openURL).toHaveBeenCalledWith(`${services.apiUrl}/privacy?lang=nl#contact`);
});
