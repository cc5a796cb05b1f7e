/** A `Notifier` that records its calls in memory and lets a test fire a reminder's action. */
export function createRecordingNotifier(permissionState = 'granted') {
  const calls: { method: string; argument?: unknown }[] = [];
  const listeners = new Set();
  const createRecorder = (method: string) => async (argument?: unknown) => {
    calls.push({ method, argument });
  };
  return {
    calls,
    schedule: createRecorder('schedule'),
    cancel: createRecorder('cancel'),
    cancelAll: createRecorder('cancelAll'),
    requestPermission: createRecorder('requestPermission'),
    openSettings: createRecorder('openSettings'),
    sendTestReminder: createRecorder('sendTestReminder'),
    permissionState: async () => permissionState,
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fireReminder({ medicationId, time }, date: string, action: string) {
      const response = {
        id: [medicationId, date, time, action].join('/'),
        action,
        doses: [{ medicationId, date, time }],
      };
      listeners.forEach((listener) => listener(response));
    },
  };
}
