import { commonErrors } from '@salpim/contract/errors';
import { createTermDictionary, type TermDictionary } from '@salpim/domain/medical-terms';
import type { HolidayDates } from '@salpim/domain/opening-hours';
import { HttpError } from '../../common/http-error';
import type { Logger } from '../../common/logger';
import type { Database } from '../../db/client';
import { getHolidayDates, loadGazetteHolidays } from '../holidays/holidays.service';
import { getDiseaseTermsFingerprint, listDiseaseTerms } from '../library/disease-terms.service';
import { getFacilityRevision } from './facility-revision.service';
import { buildSearchIndex, type SearchIndex } from './search-index/build-index';

/** Everything that a search reads. It is replaced as a whole and never modified. */
export interface CatalogSnapshot {
  index: SearchIndex;
  holidays: HolidayDates;
  terms: TermDictionary;
  termsFingerprint: string | null;
}

const POLL_INTERVAL_MS = 1500;

/**
 * Keeps an in-memory copy of the searchable data. It polls, because a notification sent while the
 * connection is down would be lost. While the database is unreachable the last snapshot is served.
 */
export function createFacilityCatalog({ db, logger }: { db: Database; logger: Logger }) {
  const stopController = new AbortController();
  const { signal } = stopController;
  let snapshot: CatalogSnapshot | undefined;
  let refreshQueue: Promise<unknown> = Promise.resolve();
  let pollTimer: NodeJS.Timeout | undefined;

  async function loadIndex(): Promise<SearchIndex> {
    const revision = await getFacilityRevision(db);
    if (revision === snapshot?.index.revision) return snapshot.index;
    const startTime = performance.now();
    const index = await buildSearchIndex(db, signal);
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ revision: index.revision, durationMs }, 'facility index built');
    return index;
  }

  async function loadTerms() {
    const termsFingerprint = await getDiseaseTermsFingerprint(db);
    const terms =
      termsFingerprint === snapshot?.termsFingerprint
        ? snapshot.terms
        : createTermDictionary(await listDiseaseTerms(db));
    return { terms, termsFingerprint };
  }

  async function replaceSnapshot(): Promise<void> {
    snapshot = {
      index: await loadIndex(),
      holidays: await getHolidayDates(db),
      ...(await loadTerms()),
    };
  }

  /** Resolves once every change committed before the call is being served. */
  function refresh(): Promise<void> {
    const result = refreshQueue.then(replaceSnapshot);
    refreshQueue = Promise.allSettled([result]);
    return result;
  }

  function schedulePoll(): void {
    if (signal.aborted) return;
    pollTimer = setTimeout(() => {
      refresh()
        .catch((error: unknown) => {
          if (!signal.aborted) logger.warn({ error }, 'facility catalog refresh failed');
        })
        .finally(schedulePoll);
    }, POLL_INTERVAL_MS).unref();
  }

  return {
    refresh,
    isReady: () => snapshot !== undefined,

    /** Throws 503 until the first snapshot is loaded. */
    getSnapshot(): CatalogSnapshot {
      if (!snapshot) throw new HttpError(commonErrors.service_unavailable);
      return snapshot;
    },

    async start(): Promise<void> {
      await loadGazetteHolidays(db);
      await refresh();
      schedulePoll();
    },

    async stop(): Promise<void> {
      stopController.abort();
      clearTimeout(pollTimer);
      await refreshQueue;
    },
  };
}

export type FacilityCatalog = ReturnType<typeof createFacilityCatalog>;
