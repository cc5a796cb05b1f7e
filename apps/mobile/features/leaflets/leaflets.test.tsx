import { screen } from 'expo-router/testing-library';
import { renderApp } from '../../test/render-app';

const SAMPLE_LEAFLET = {
  id: '1',
  name: '가람해열정',
  company: '가람제약',
  ingredients: ['아세트아미노펜'],
  sections: [{ kind: 'warnings', paragraphs: ['약사와 상의하십시오.'] }],
  source: 'sample',
  sourceDate: '2024-01-16',
};

test('a sample leaflet is marked as invented, not as official', async () => {
  await renderApp('/leaflets/1', { responses: { '/v1/leaflets/1': SAMPLE_LEAFLET } });

  expect(await screen.findByText(/invented product/)).toBeTruthy();
  expect(screen.queryByText(/Ministry of Food and Drug Safety/)).toBeNull();
});
