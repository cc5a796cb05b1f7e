import type { Video, VideoSummary } from '@salpim/contract/library';
import type { Page, PageQuery } from '@salpim/contract/schemas';
import type { Language } from '@salpim/domain/language';
import { and, eq } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import { toProvenance } from '../../common/provenance';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { videos } from '../../db/schema/library';
import { isPublished } from './content-sql';
import { toVideoSummary, VIDEO_SUMMARY_COLUMNS } from './summaries';

const keyset = createKeyset('desc', { publishedAt: videos.publishedAt, id: videos.id });

export async function listVideos(
  db: Executor,
  query: PageQuery,
  language: Language,
): Promise<Page<VideoSummary>> {
  const rows = await db
    .select(VIDEO_SUMMARY_COLUMNS)
    .from(videos)
    .where(and(isPublished(videos), keyset.getCondition(query.cursor)))
    .orderBy(...keyset.orderBy)
    .limit(query.limit + 1);
  return keyset.toPage(rows, query.limit, (row) => toVideoSummary(row, language));
}

export async function getVideo(db: Executor, id: string, language: Language): Promise<Video> {
  const [found] = await db
    .select()
    .from(videos)
    .where(and(eq(videos.id, id), isPublished(videos)));
  const row = requireFound(found);
  const { streamUrl, playback, tags } = row;
  return { ...toVideoSummary(row, language), ...toProvenance(row), streamUrl, playback, tags };
}
