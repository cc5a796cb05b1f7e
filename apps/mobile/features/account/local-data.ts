import { getDevice } from '../../device/device';
import { clearCachedQueries } from '../../lib/offline-cache';
import { clearFacilityData } from '../facilities/local-data';
import { clearMedicationData } from '../medications/local-data';
import { clearQuestionDrafts } from '../questions/local-data';
import { clearRecentSearches } from '../search/recent-searches';

/** Removes drafts, saved places, recent searches, cached responses and shared files. */
export async function clearBrowsingData(): Promise<void> {
  clearQuestionDrafts();
  clearRecentSearches();
  await Promise.all([clearFacilityData(), clearCachedQueries()]);
  getDevice().fileSharer.clearFiles();
}

/** Removes everything personal from this phone, except the session and display preferences. */
export async function clearLocalData(): Promise<void> {
  await Promise.all([clearMedicationData(), clearBrowsingData()]);
}
