import type { Services } from '@salpim/api/common/services';
import { getOnlyRow } from '@salpim/api/db/rows';
import { articles, diseases, videos } from '@salpim/api/db/schema/library';
import { DAY_MS } from '@salpim/domain/korea-time';
import { inArray, isNotNull } from 'drizzle-orm';
import { SAMPLE_VIDEO_DURATION_SEC, SAMPLE_VIDEOS } from '../videos/sample-videos';

/** Publishes the starter library, which must already be loaded, and adds the sample videos. */
export async function seedLibrary({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  for (const table of [diseases, articles]) {
    await db
      .update(table)
      .set({ status: 'published', publishedAt: now })
      .where(isNotNull(table.starterSlug));
  }

  for (const [index, { fileName, diseaseSlugs, ...content }] of SAMPLE_VIDEOS.entries()) {
    const rows = await db
      .insert(videos)
      .values({
        ...content,
        streamUrl: `/dev/videos/${fileName}`,
        durationSec: SAMPLE_VIDEO_DURATION_SEC,
        isModelWritten: true,
        status: 'published',
        publishedAt: new Date(now.getTime() - index * DAY_MS),
      })
      .returning({ id: videos.id });
    await db
      .update(diseases)
      .set({ relatedVideoIds: [getOnlyRow(rows).id] })
      .where(inArray(diseases.starterSlug, diseaseSlugs));
  }
}
