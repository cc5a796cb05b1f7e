import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useVideoPlayer } from 'expo-video';
import { renderApp } from '../../test/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const CONTENT = {
  id: '1',
  language: 'en',
  specialty: 'orthopaedics',
  updatedAt: '2026-03-15T12:00:00.000Z',
  reviewedAt: null,
  isModelWritten: false,
  references: ['Example. Knee care. https://example.test/knee'],
};

function renderArticle(overrides) {
  const article = {
    ...CONTENT,
    title: 'Knee care',
    summary: 'A summary.',
    body: 'A body.',
    isMedicationGuide: false,
    publishedAt: CONTENT.updatedAt,
  };
  return renderApp('/articles/1', {
    responses: { '/v1/articles/1': { ...article, ...overrides } },
  });
}

function renderDisease(seekCare) {
  const disease = {
    ...CONTENT,
    name: 'Sprain',
    aliases: [],
    symptoms: ['Swelling'],
    overview: 'An overview.',
    care: 'Rest.',
    seekCare,
    relatedArticles: [],
    relatedVideos: [],
  };
  return renderApp('/diseases/1', { responses: { '/v1/diseases/1': disease } });
}

const EMBED = { playback: 'embed', streamUrl: 'https://player.example.test/1' };
const STREAM = { playback: 'stream', streamUrl: '/videos/knee.mp4' };

async function startVideo(source) {
  const video = {
    ...CONTENT,
    title: 'Knee exercises',
    description: 'Three moves.',
    durationSec: 95,
    tags: [],
    ...source,
  };
  await renderApp('/videos/1', { responses: { '/v1/videos/1': video } });
  fireEvent.press(await screen.findByRole('button', { name: 'Play video' }));
}

beforeEach(async () => {
  openURL.mockClear();
  await AsyncStorage.clear();
});

test('an article shows its date and references', async () => {
  await renderArticle({});

  expect(await screen.findByText(/^Updated 1[56] Mar 2026$/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Example. Knee care.' })).toBeOnTheScreen();
});

test('an unreviewed model-written article says so', async () => {
  await renderArticle({ isModelWritten: true });

  expect(await screen.findByText('Model-written')).toBeOnTheScreen();
});

test('an article in the other language says so', async () => {
  await renderArticle({ language: 'ko' });

  expect(await screen.findByText('Available in Korean only')).toBeOnTheScreen();
});

test.each(['https://example.test/', 'http://example.test/', 'tel:119'])(
  'a link to %s opens',
  async (url) => {
    await renderArticle({ body: `[Open](${url})` });

    fireEvent.press(await screen.findByRole('link', { name: 'Open' }));

    expect(openURL).toHaveBeenCalledWith(url);
  },
);

test('links with any other scheme stay text', async () => {
  const body = '[Mail](mailto:a@example.test) [App](salpim://me) [Page](/me)';
  await renderArticle({ body });

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('bold text may end in punctuation before a Korean particle', async () => {
  await renderArticle({ body: '**발열(fever)**은 흔해요.' });

  expect(await screen.findByText('발열(fever)')).toHaveStyle({ fontWeight: '700' });
});

test('a disease shows only the levels of care that it has', async () => {
  await renderDisease({
    routine: ['It lasts a week'],
    today: [],
    emergency: ['The foot turns blue'],
  });

  expect(await screen.findByText('Call 119 now')).toBeOnTheScreen();
  expect(screen.getByText('See a doctor')).toBeOnTheScreen();
  expect(screen.queryByText('Get care today')).toBeNull();
});

test('119 is one tap away even from a disease with no emergency signs', async () => {
  await renderDisease({ routine: [], today: [], emergency: [] });
  await screen.findByText('Sprain');

  fireEvent.press(screen.getByRole('button', { name: 'Call 119' }));

  expect(openURL).toHaveBeenCalledWith('tel:119');
});

test("an embedded player's address loads in the webview", async () => {
  await startVideo(EMBED);
  const webView = screen.getByLabelText('Knee exercises');

  expect(webView.props.source).toMatchObject({ uri: 'https://player.example.test/1' });
});

test('an embedded player that fails to load offers a retry', async () => {
  await startVideo(EMBED);
  const webView = screen.getByLabelText('Knee exercises');

  fireEvent(webView, 'httpError', { nativeEvent: { statusCode: 404 } });

  expect(screen.getByText('This video cannot be played')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("a root-relative stream address is resolved against the API's", async () => {
  await startVideo(STREAM);

  expect(useVideoPlayer.mock.lastCall).toMatchObject([{ uri: 'http://localhost/videos/knee.mp4' }]);
});

test('a stream that stalls for 15 seconds shows the error state', async () => {
  await startVideo(STREAM);

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('This video cannot be played')).toBeOnTheScreen();
});
