import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createFacilityDetail } from '../../test/facilities';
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

describe('a screen that throws', () => {
  const FACILITY_PATH = '/v1/facilities/10000001';

  async function renderBrokenScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const responses = { [FACILITY_PATH]: createFacilityDetail({ sources: null }) };
    await renderApp('/facilities/10000001', { responses });
    await screen.findByText('Something went wrong');
    return responses;
  }

  afterEach(() => console.error.mockRestore());

  test('can be left for Home', async () => {
    await renderBrokenScreen();

    await act(async () => fireEvent.press(screen.getByLabelText('Go to Home')));

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });

  test('is retried with a fresh response', async () => {
    const responses = await renderBrokenScreen();
    responses[FACILITY_PATH] = createFacilityDetail();

    fireEvent.press(screen.getByLabelText('Retry'));

    expect(await screen.findByText('시청앞의원')).toBeOnTheScreen();
  });
});
