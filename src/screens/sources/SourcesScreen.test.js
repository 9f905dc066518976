import { screen } from '@testing-library/react-native';

import manifest from '../../../assets/texts/manifest.json';
import { createUser } from '../../../dev/testing/api';
import { renderApp } from '../../../dev/testing/renderApp';

const openSources = async () => renderApp({ user: await createUser('Ayşe'), route: ['Sources'] });

afterEach(() => {
  manifest.missingFiles.length = 0;
});

test('labels the Cevşen translations as model-translated and unreviewed', async () => {
  await openSources();
  expect(screen.getByText('Model-translated')).toBeOnTheScreen();
  expect(screen.getByText(/not been reviewed by a scholar/)).toBeOnTheScreen();
});

test.each(['1.0.19', '2.0.10'])(
  "states version %s, as QuranEnc's terms require",
  async (version) => {
    await openSources();
    expect(screen.getByText(`Version: ${version}`)).toBeOnTheScreen();
  },
);

test('lists the portions that need a printed copy', async () => {
  await openSources();
  expect(screen.getByText(/these portions: 1, 9–32\./)).toBeOnTheScreen();
});

test('flags a source that the build lacks', async () => {
  manifest.missingFiles.push('dutch_center.json');
  await openSources();
  expect(screen.getByText('Not included in this version of the app.')).toBeOnTheScreen();
});
