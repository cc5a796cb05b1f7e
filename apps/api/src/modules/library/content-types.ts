import { commonErrors } from '@salpim/contract/errors';
import type { ArticleInput, DiseaseInput, VideoInput } from '@salpim/contract/library-inputs';
import type { StaffArticle, StaffDisease, StaffVideo } from '@salpim/contract/library-staff';
import type { Language } from '@salpim/domain/language';
import { eq, inArray } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Executor } from '../../db/client';
import { articles, diseases, videos, type LibraryTable } from '../../db/schema/library';
import type { quizItems } from '../../db/schema/quiz';
import { listContentByIds, toContentState } from './content-list.service';

export type ContentTable = LibraryTable | typeof quizItems;

export interface ContentTarget {
  /** The target type in audit entries. */
  name: string;
  table: ContentTable;
}

/** What differs between diseases, articles and videos in the editorial workflow. */
export interface ContentType<Input, Detail> extends ContentTarget {
  table: LibraryTable;
  getDetail: (db: Executor, id: string, language: Language) => Promise<Detail>;
  validateInput?: (db: Executor, input: Input) => Promise<void>;
}

const MISSING_ITEM_MESSAGE = {
  ko: '삭제된 항목이 들어 있어요. 빼고 다시 저장해 주세요.',
  en: 'One of these items no longer exists. Remove it and save again.',
};

async function assertIdsExist(db: Executor, table: LibraryTable, ids: string[], field: string) {
  if ((await db.$count(table, inArray(table.id, ids))) < ids.length) {
    throw new HttpError(commonErrors.invalid_input, { fields: { [field]: MISSING_ITEM_MESSAGE } });
  }
}

export const DISEASE_TYPE: ContentType<DiseaseInput, StaffDisease> = {
  name: 'disease',
  table: diseases,
  async getDetail(db, id, language) {
    const row = requireFound((await db.select().from(diseases).where(eq(diseases.id, id)))[0]);
    const { specialty, translations, references } = row;
    const relatedArticles = await listContentByIds(db, articles, row.relatedArticleIds, language);
    const relatedVideos = await listContentByIds(db, videos, row.relatedVideoIds, language);
    return {
      ...toContentState(row),
      specialty,
      translations,
      references,
      relatedArticles,
      relatedVideos,
      relatedArticleIds: relatedArticles.map((article) => article.id),
      relatedVideoIds: relatedVideos.map((video) => video.id),
    };
  },
  async validateInput(db, input) {
    await assertIdsExist(db, articles, input.relatedArticleIds, 'relatedArticleIds');
    await assertIdsExist(db, videos, input.relatedVideoIds, 'relatedVideoIds');
  },
};

export const ARTICLE_TYPE: ContentType<ArticleInput, StaffArticle> = {
  name: 'article',
  table: articles,
  async getDetail(db, id) {
    const row = requireFound((await db.select().from(articles).where(eq(articles.id, id)))[0]);
    const { specialty, translations, references, featured, isMedicationGuide, guideAliases } = row;
    return {
      ...toContentState(row),
      specialty,
      translations,
      references,
      featured,
      isMedicationGuide,
      guideAliases,
    };
  },
};

export const VIDEO_TYPE: ContentType<VideoInput, StaffVideo> = {
  name: 'video',
  table: videos,
  async getDetail(db, id) {
    const row = requireFound((await db.select().from(videos).where(eq(videos.id, id)))[0]);
    const { specialty, translations, references, streamUrl, playback, durationSec, tags } = row;
    return {
      ...toContentState(row),
      specialty,
      translations,
      references,
      streamUrl,
      playback,
      durationSec,
      tags,
    };
  },
};
