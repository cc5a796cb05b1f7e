import { join } from 'node:path';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listRoutes } from '../../../../dev/list-routes';
import { useSessionStore } from '../../store/session';
import { renderApp } from '../../test/render-app';

const ID = '11111111-1111-4111-8111-111111111111';
const DOCTOR = {
  id: ID,
  role: 'doctor',
  nickname: 'Haneul',
  email: 'haneul@example.test',
  language: 'en',
  pointBalance: 0,
  doctor: { specialty: 'dermatology', status: 'verified', licenceVerified: true },
  deletionRequestedAt: null,
};
const TAB_PATHS = ['/', '/qna', '/find', '/library', '/me'];

const PATHS = listRoutes(join(__dirname, '../../app')).map((route) =>
  route
    .replace('[id]', ID)
    .replace('[specialty]', 'dermatology')
    .replace('[document]', 'terms')
    .replace('+not-found', 'unknown'),
);

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(100));

function expectScreenAt(path: string) {
  expect(screen).toHavePathname(path);
  expect(screen.queryByText('Something went wrong')).toBeNull();
}

test.each(PATHS.filter((path) => path !== '/sign-in'))(
  '%s renders offline for a signed-in doctor',
  async (path) => {
    await renderApp(path);

    act(() =>
      useSessionStore.setState({
        session: { accessToken: 'access', refreshToken: 'refresh', user: DOCTOR },
      }),
    );
    await advanceTime();

    expectScreenAt(path);
  },
);

test.each(PATHS.filter((path) => !TAB_PATHS.includes(path)))(
  'a guest who opens %s from a link can leave it for Home',
  async (path) => {
    await renderApp(path);
    expectScreenAt(path);

    fireEvent.press(screen.getByLabelText(path === '/welcome' ? 'Skip' : 'Back'));
    await advanceTime();

    expectScreenAt('/');
  },
);
