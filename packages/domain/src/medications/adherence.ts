import { isPending, isTaken, type Dose } from './scheduler';

export type AdherenceLevel = 'empty' | 'pending' | 'full' | 'partial' | 'none';

interface Adherence {
  level: AdherenceLevel;
  /** Includes doses taken late. */
  takenCount: number;
  /** Doses that are taken, skipped or missed. */
  settledCount: number;
  /** Rounded down, so that 100 means every dose. */
  percent: number;
}

function getLevel(doseCount: number, settledCount: number, takenCount: number): AdherenceLevel {
  if (doseCount === 0) return 'empty';
  if (takenCount === doseCount) return 'full';
  if (settledCount < doseCount) return 'pending';
  return takenCount > 0 ? 'partial' : 'none';
}

export function getAdherence(doses: Dose[]): Adherence {
  const takenCount = doses.filter(isTaken).length;
  const settledCount = doses.filter((dose) => !isPending(dose)).length;
  return {
    level: getLevel(doses.length, settledCount, takenCount),
    takenCount,
    settledCount,
    percent: settledCount === 0 ? 0 : Math.floor((100 * takenCount) / settledCount),
  };
}
