import { getEffectiveMark } from '@salpim/domain/medications/dose-log';
import { getSchedule, isMedication } from '@salpim/domain/medications/medication';
import type { Executor } from '../../db/client';
import { listAllDoseLogs, listMedicationRows } from './medications.repo';

export async function exportMedicationData(db: Executor, userId: string) {
  const rows = await listMedicationRows(db, userId);
  const logs = await listAllDoseLogs(db, userId);
  return {
    medications: rows
      .map((row) => row.record)
      .filter(isMedication)
      .map((medication) => ({ ...medication, ...getSchedule(medication) })),
    doseLogs: logs.flatMap(({ marks, ...dose }) => {
      const mark = getEffectiveMark(marks);
      if (!mark) return [];
      return { ...dose, status: mark.status, loggedAt: new Date(mark.loggedAt).toISOString() };
    }),
  };
}
