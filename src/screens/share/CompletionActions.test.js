import { screen } from '@testing-library/react-native';

import { listIndexes, markPartsRead } from '../../../dev/testing/api';
import { createFamily } from '../../../dev/testing/groupFixtures';
import { pressLabel, pressText } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderCompletedBoard(book, services) {
  const { admin, member, group } = await createFamily({ book });
  await markPartsRead(admin, group, listIndexes(1, 100));
  return renderApp({ user: member, route: ['Board', { groupId: group.id }], services });
}

test.each([
  ['quran', 'Read the closing suras'],
  ['cevsen', 'Read the closing prayer'],
])('opens the closing text of %s without moving the position', async (book, label) => {
  const app = await renderCompletedBoard(book);

  await pressText(label);

  expect(app.getRoute()).toMatchObject({
    name: 'Reader',
    params: { reading: { book, unit: 'closing' }, source: { type: 'lookup' } },
  });
});

test('captures the mounted card', async () => {
  const shareView = jest.fn().mockResolvedValue();
  await renderCompletedBoard('quran', { sharing: { shareView } });

  await pressText('Share the good news');
  await pressLabel('Share picture');

  const [[cardRef]] = shareView.mock.calls;
  expect(cardRef.current.props.testID).toBe('completion-card');
});

test('says so when the card cannot be shared', async () => {
  const shareView = jest.fn().mockRejectedValue(new Error('Capture failed'));
  await renderCompletedBoard('quran', { sharing: { shareView } });

  await pressText('Share the good news');
  await pressLabel('Share picture');

  expect((await screen.findAllByText(/Something went wrong/))[0]).toBeOnTheScreen();
});
