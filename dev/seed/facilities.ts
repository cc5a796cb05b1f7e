import type { Services } from '@salpim/api/common/services';
import { facilities, stations } from '@salpim/api/db/schema/facilities';
import { bumpFacilityRevision } from '@salpim/api/modules/facilities/facility-revision.service';
import { ALWAYS_OPEN_HOURS, createSampleHours, type SampleHours } from './facility-samples/hours';
import { insertSampleFacilities } from './facility-samples/insert-samples';
import { NEIGHBORHOODS, STATIONS } from './facility-samples/locations';
import {
  createGeneralHospitalProfile,
  PHARMACY_PROFILE,
  type Profile,
} from './facility-samples/profiles';
import { createRandom } from './facility-samples/random';
import {
  createBuilding,
  createSampleFacility,
  populateNeighborhood,
  type SampleFacility,
} from './facility-samples/sample-facility';

const RANDOM_SEED = 20_260_301;
const LISTED_HOURS_RATIO = 0.85;
// Every seventh neighbourhood, the default centre's included, has care around the clock.
const ALWAYS_OPEN_INTERVAL = 7;

function generateSamples(): SampleFacility[] {
  const random = createRandom(RANDOM_SEED);
  return NEIGHBORHOODS.flatMap((neighborhood, index) => {
    const samples = populateNeighborhood(random, neighborhood, LISTED_HOURS_RATIO);
    const addSample = (profile: Profile, hours: SampleHours) =>
      samples.push(
        createSampleFacility(random, createBuilding(random, neighborhood), profile, hours),
      );

    if (index % ALWAYS_OPEN_INTERVAL === 0) {
      addSample(createGeneralHospitalProfile(random, 'advanced'), ALWAYS_OPEN_HOURS);
      addSample(PHARMACY_PROFILE, ALWAYS_OPEN_HOURS);
    } else {
      addSample(createGeneralHospitalProfile(random, 'general'), createSampleHours(random, true));
    }
    return samples;
  });
}

/** A database that already has facilities gets no samples, so they never mix with real ones. */
export async function seedFacilities({ db, clock }: Services): Promise<void> {
  if ((await db.$count(facilities)) > 0) return;
  await db.transaction(async (tx) => {
    await insertSampleFacilities(tx, generateSamples(), clock.now());
    await tx
      .insert(stations)
      .values(STATIONS.map((station, index) => ({ ...station, sourceKey: `sample:${index}` })));
    await bumpFacilityRevision(tx);
  });
}
