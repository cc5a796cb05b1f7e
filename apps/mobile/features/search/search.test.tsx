import { screen } from 'expo-router/testing-library';
import { renderApp } from '../../test/render-app';

const NO_LIBRARY_RESULTS = { diseases: [], diseasesBySymptom: [], articles: [], videos: [] };

test('a search with no matches offers to ask a doctor', async () => {
  const responses = {
    '/v1/search': NO_LIBRARY_RESULTS,
    '/v1/questions': { items: [] },
    '/v1/facilities/suggestions': { items: [] },
  };
  await renderApp('/search?q=gout', { responses });

  expect(await screen.findByRole('button', { name: 'Ask a doctor' })).toBeOnTheScreen();
});

test('an offline search is not reported as having no matches', async () => {
  await renderApp('/search?q=gout');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('when one source fails, the others are shown with a notice', async () => {
  const disease = {
    id: '1',
    language: 'en',
    name: 'Gout',
    specialty: 'internal-medicine',
    aliases: [],
    symptoms: ['Joint pain'],
  };
  await renderApp('/search?q=gout', {
    responses: { '/v1/search': { ...NO_LIBRARY_RESULTS, diseases: [disease] } },
  });

  expect(await screen.findByRole('button', { name: /^Gout/ })).toBeOnTheScreen();
  expect(screen.getByText('Some results could not be loaded.')).toBeOnTheScreen();
});

test('words of emergency offer 119, even offline', async () => {
  await renderApp('/search?q=chest%20pain');

  expect(await screen.findByRole('button', { name: /119/ })).toBeOnTheScreen();
});
