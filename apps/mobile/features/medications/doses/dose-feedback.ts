import type { DoseId } from '@salpim/domain/medications/dose-log';
import { SNOOZE_MINUTES } from '@salpim/domain/medications/reminders';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { i18next } from '../../../lib/i18n';
import { showToast } from '../../../store/toast';
import { skipDoses, snoozeDoses, takeDoses, undoDoses } from '../data/actions';

const t = i18next.getFixedT(null, 'medications');

function showUndoToast(message: string, doses: DoseId[]): void {
  showToast(message, { label: t('dose.undo'), onPress: () => void undoDoses(doses) });
}

export async function takeWithHaptics(doses: DoseId[]): Promise<boolean> {
  const isSaved = await takeDoses(doses);
  // A phone without a vibration motor rejects, which changes nothing about the dose.
  if (isSaved) notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  return isSaved;
}

export async function takeWithToast(doses: DoseId[]): Promise<void> {
  if (await takeWithHaptics(doses))
    showUndoToast(t('dose.markedTaken', { count: doses.length }), doses);
}

export async function skipWithToast(doses: DoseId[]): Promise<void> {
  if (await skipDoses(doses))
    showUndoToast(t('dose.markedSkipped', { count: doses.length }), doses);
}

export async function snoozeWithToast(doses: DoseId[]): Promise<void> {
  if (await snoozeDoses(doses)) showToast(t('dose.snoozed', { minutes: SNOOZE_MINUTES }));
}
