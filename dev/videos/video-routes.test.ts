import { expect, test } from 'vitest';
import { SAMPLE_VIDEOS } from './sample-videos';
import { videoRoutes } from './video-routes';

test.each(SAMPLE_VIDEOS)('$fileName is an MP4 file served in byte ranges', async ({ fileName }) => {
  const response = await videoRoutes.request(`/${fileName}`, { headers: { Range: 'bytes=4-7' } });

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Type')).toBe('video/mp4');
  expect(await response.text()).toBe('ftyp');
});

test('files other than videos are not served', async () => {
  expect((await videoRoutes.request('/video-routes.ts')).status).toBe(404);
});
