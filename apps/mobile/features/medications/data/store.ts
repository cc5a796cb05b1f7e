import { createLocalClock } from '@salpim/domain/medications/local-time';
import type { Medication } from '@salpim/domain/medications/medication';
import { createSchedulerContext, listMedications } from '@salpim/domain/medications/replica';
import type { SchedulerContext } from '@salpim/domain/medications/scheduler';
import { useMemo } from 'react';
import { create } from 'zustand';
import { createTaskQueue } from '../../../lib/task-queue';
import { phoneTimeZone } from '../../../lib/time-zone';
import { useNow } from '../../../lib/use-now';
import {
  EMPTY_DATA,
  readMedicationData,
  writeMedicationData,
  type MedicationData,
} from './storage';

interface MedicationState {
  status: 'loading' | 'ready' | 'failed';
  data: MedicationData;
}

export const useMedicationStore = create<MedicationState>(() => ({
  status: 'loading',
  data: EMPTY_DATA,
}));

const enqueueTask = createTaskQueue();

async function getLoadedData(): Promise<MedicationData> {
  if (useMedicationStore.getState().status !== 'ready') {
    try {
      useMedicationStore.setState({ status: 'ready', data: await readMedicationData() });
    } catch (error) {
      useMedicationStore.setState({ status: 'failed' });
      throw error;
    }
  }
  return useMedicationStore.getState().data;
}

/** Resolves once earlier updates are stored. Reads storage if no read has succeeded yet. */
export function loadMedicationData(): Promise<MedicationData> {
  return enqueueTask(getLoadedData);
}

/** The change is stored before it is shown, so a screen never shows what a restart would lose. */
export function updateMedicationData(
  getChanges: (data: MedicationData) => Partial<MedicationData> | Promise<Partial<MedicationData>>,
): Promise<void> {
  return enqueueTask(async () => {
    const previous = await getLoadedData();
    const data = { ...previous, ...(await getChanges(previous)) };
    await writeMedicationData(previous, data);
    useMedicationStore.setState({ data });
  });
}

export function createPhoneContext(
  doseLogs: MedicationData['doseLogs'],
  now: number,
): SchedulerContext {
  return createSchedulerContext(doseLogs, createLocalClock(now, phoneTimeZone));
}

export interface MedicationView {
  medications: Medication[];
  context: SchedulerContext;
}

/** Returns the medicines with a scheduler context that follows the clock. */
export function useMedications(): MedicationView {
  const records = useMedicationStore((state) => state.data.medications);
  const doseLogs = useMedicationStore((state) => state.data.doseLogs);
  const now = useNow().getTime();
  const medications = useMemo(() => listMedications(records), [records]);
  const context = useMemo(() => createPhoneContext(doseLogs, now), [doseLogs, now]);
  return { medications, context };
}
