import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildCall } from '@/dev/data/builders';
import { openTab, pressButton, renderApp } from '@/test/support/render-app';

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

test('a header action keeps its label for TalkBack when it is only an icon', async () => {
  await renderApp({ calls: [buildCall()] });
  await pressButton(/open Review$/);

  await pressButton('Select all');

  expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
});

test('Export still warns of pending calls', async () => {
  await renderApp({ calls: [buildCall()] });
  await openTab('Reports');

  await pressButton('Export');

  expect(screen.getByText('1 pending call left out')).toBeOnTheScreen();
});
