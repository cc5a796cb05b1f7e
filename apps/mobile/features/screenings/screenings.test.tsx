import { fireEvent, screen, within } from 'expo-router/testing-library';
import { renderApp } from '../../test/render-app';

async function enterProfile(birthYear: string, sex: string) {
  await renderApp('/screenings');
  fireEvent.changeText(await screen.findByLabelText('Year of birth'), birthYear);
  fireEvent.press(screen.getByRole('radio', { name: sex }));
}

test('a guest sees the screenings due without a connection', async () => {
  await enterProfile('1960', 'Male');

  expect(
    within(screen.getByLabelText('Colorectal cancer')).getByText('Due this year'),
  ).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Breast cancer')).getByText('Not offered')).toBeOnTheScreen();
});

test.each(['1899', '2999', '19e2', '1960.5'])(
  'the birth year %s shows an error and no result',
  async (birthYear) => {
    await enterProfile(birthYear, 'Male');

    expect(screen.getByText(/^Enter a year from 1900/)).toBeOnTheScreen();
    expect(screen.queryByText('Not offered')).toBeNull();
  },
);
