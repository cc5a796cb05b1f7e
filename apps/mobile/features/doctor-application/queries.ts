import { doctorEndpoints, type DoctorApplicationInput } from '@salpim/contract/doctors';
import { facilityEndpoints } from '@salpim/contract/facilities';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { callApi } from '../../lib/api';
import { queryClient } from '../../lib/query-client';
import { createSearchCall } from '../../lib/search-api';
import { refreshUser } from '../account/queries';

const APPLICATION_KEY = ['doctor-application'];

export function useDoctorApplication() {
  return useQuery({
    queryKey: APPLICATION_KEY,
    queryFn: ({ signal }) => callApi(doctorEndpoints.getApplication, { signal }),
  });
}

export function useSubmitApplication() {
  return useMutation({
    mutationFn: (body: DoctorApplicationInput) =>
      callApi(doctorEndpoints.submitApplication, { body }),
    onSuccess: (application) => {
      queryClient.setQueryData(APPLICATION_KEY, { application });
      void refreshUser();
    },
  });
}

const fetchHospitals = createSearchCall(facilityEndpoints.lookup, { items: [] });

export function useHospitalLookup(name: string) {
  return useQuery({
    queryKey: ['hospital-lookup', name],
    queryFn: ({ signal }) =>
      fetchHospitals({
        query: { q: name, kind: 'hospital', limit: 50 },
        signal,
      }),
    placeholderData: keepPreviousData,
  });
}
