import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Column } from '../../../components/ui/Layout';
import { QueryFallback, StaleDataNotice } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { useFindStore } from '../../find/find-store';
import { findViewedFacility } from '../../find/viewed-results';
import { FacilityAnswers } from '../../questions/FacilityAnswers';
import { FacilityActions } from '../FacilityActions';
import { getFacilityAppearance } from '../format';
import { getFacilityQuery } from '../queries';
import { useSavedPlace } from '../saved-places';
import { CareSections } from './CareSections';
import { ContactRows } from './ContactRows';
import { FacilityHero } from './FacilityHero';
import { FacilityNotices } from './FacilityNotices';
import { HoursSection } from './HoursSection';
import { SaveButton } from './SaveButton';
import { SourceSection } from './SourceSection';

export function FacilityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getFacilityQuery(id));
  const savedPlace = useSavedPlace(id);
  const detail = query.data ?? savedPlace;
  const isSeekingEmergencyRoom = useFindStore(({ filters }) => filters.emergency);
  const emergencyPhone = isSeekingEmergencyRoom ? detail?.emergencyPhone : undefined;
  // A viewed result has the phone number, address and hours, so calling works offline too.
  const summary = detail ?? findViewedFacility(id);

  if (!summary) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const isOperating = !detail?.closedAt;
  return (
    <Screen
      headerTone={getFacilityAppearance(summary).tone}
      headerActions={detail && <SaveButton facility={detail} />}
      hero={<FacilityHero summary={summary} detail={detail} />}
      footer={isOperating && <FacilityActions facility={summary} emergencyPhone={emergencyPhone} />}
      onRefresh={query.refetch}
    >
      <Column>
        <StaleDataNotice query={{ ...query, data: summary }} />
        <FacilityNotices facility={summary} />
        <ContactRows facility={summary} />
      </Column>
      {isOperating && <HoursSection facility={summary} />}
      {detail ? (
        <>
          {isOperating && <CareSections facility={detail} />}
          {detail.kind === 'hospital' && <FacilityAnswers facilityId={id} />}
          <SourceSection facility={detail} />
        </>
      ) : (
        <QueryFallback query={query} skeletonRows={2} />
      )}
    </Screen>
  );
}
