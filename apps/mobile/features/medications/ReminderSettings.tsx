import { PermissionBanner } from './reminders/PermissionBanner';
import { ReminderControls } from './reminders/ReminderControls';

export function ReminderSettings() {
  return <ReminderControls banner={<PermissionBanner />} />;
}
