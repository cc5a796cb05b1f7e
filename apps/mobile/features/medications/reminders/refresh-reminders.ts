import { listReminders, type Reminder } from '@salpim/domain/medications/reminders';
import { listMedications } from '@salpim/domain/medications/replica';
import { create } from 'zustand';
import { getDevice } from '../../../device/device';
import type { PermissionState } from '../../../device/notifier';
import { showErrorToast } from '../../../lib/errors';
import { coalesceCalls } from '../../../lib/task-queue';
import type { MedicationData } from '../data/storage';
import { createPhoneContext, loadMedicationData } from '../data/store';

interface ReminderState {
  /** Null until it is first read. */
  permission: PermissionState | null;
  hasFailed: boolean;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  hasFailed: false,
}));

let scheduledMedicationIds = new Set<string>();

function listPhoneReminders({
  medications,
  doseLogs,
  snoozes,
  settings,
}: MedicationData): Reminder[] {
  if (!settings.shouldRing) return [];
  const context = createPhoneContext(doseLogs, Date.now());
  return listMedications(medications)
    .flatMap((medication) => listReminders(medication, snoozes, context))
    .map((reminder) => (settings.shouldHideNames ? { ...reminder, label: null } : reminder));
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const { notifier } = getDevice();
  const previousIds = [...scheduledMedicationIds];
  scheduledMedicationIds = new Set(reminders.map(({ medicationId }) => medicationId));
  if (reminders.length === 0) return notifier.cancelAll();
  await Promise.all([
    ...previousIds.map((id) => notifier.cancel(id)),
    ...reminders.map((reminder) => notifier.schedule(reminder)),
  ]);
}

/** Plans every reminder again. Never rejects; if storage cannot be read, the old plan stays. */
export const refreshReminders = coalesceCalls(async () => {
  try {
    useReminderStore.setState({ permission: await getDevice().notifier.permissionState() });
    await replaceReminders(listPhoneReminders(await loadMedicationData()));
    useReminderStore.setState({ hasFailed: false });
  } catch {
    useReminderStore.setState({ hasFailed: true });
  }
});

/** Shows the system prompt if it can still be shown. */
export async function requestReminderPermission(): Promise<void> {
  if (useReminderStore.getState().permission !== 'undetermined') return;
  await getDevice().notifier.requestPermission().catch(showErrorToast);
  await refreshReminders();
}
