import { listMedications } from '@salpim/domain/medications/replica';
import { isLogged, listDoses } from '@salpim/domain/medications/scheduler';
import type { ReminderResponse } from '../../../device/notifier';
import { createTaskQueue } from '../../../lib/task-queue';
import { savePhoneSettings } from '../data/actions';
import { createPhoneContext, loadMedicationData } from '../data/store';
import { skipWithToast, snoozeWithToast, takeWithToast } from '../doses/dose-feedback';

const ACTION_HANDLERS = { taken: takeWithToast, skip: skipWithToast, snooze: snoozeWithToast };

const enqueueTask = createTaskQueue();

/**
 * Applies a notification's action to those of its doses that are still unlogged. Resolves false for
 * a response that was handled before, which Android repeats when it restores the app's task.
 */
export function handleReminderResponse({ id, action, doses }: ReminderResponse): Promise<boolean> {
  return enqueueTask(async () => {
    const data = await loadMedicationData();
    if (data.settings.lastResponseId === id) return false;

    const medications = listMedications(data.medications);
    const context = createPhoneContext(data.doseLogs, Date.now());
    const unloggedDoses = doses.flatMap(({ medicationId, date, time }) =>
      listDoses(medications, date, context).filter(
        (dose) => dose.medicationId === medicationId && dose.time === time && !isLogged(dose),
      ),
    );
    if (action !== 'open' && unloggedDoses.length > 0) await ACTION_HANDLERS[action](unloggedDoses);
    await savePhoneSettings({ lastResponseId: id });
    return true;
  });
}
