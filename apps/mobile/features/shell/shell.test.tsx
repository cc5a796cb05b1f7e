import { screen } from 'expo-router/testing-library';
import { renderApp } from '../../test/render-app';

test('the app opens with five labelled tabs', async () => {
  await renderApp('/me');

  for (const name of ['Home', 'Q&A', 'Find', 'Library', 'Me']) {
    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  }
});

test('an unknown link offers a way to Home', async () => {
  await renderApp('/unknown');

  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
