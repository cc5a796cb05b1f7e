import { addDaysToDate, type IsoDate } from '../korea-time';
import { toLocalDate } from './local-time';
import type { Medication, Supply } from './medication';
import { isPending, isTaken, listDoses, type SchedulerContext } from './scheduler';

export const REFILL_NOTICE_DAYS = 7;
const FORECAST_DAYS = 45;

export interface SupplyForecast {
  remainingUnits: number;
  /** The date of the first dose that the supply does not cover, if within `FORECAST_DAYS`. */
  runOutDate: IsoDate | null;
  isLow: boolean;
}

/** Derived from the logs, so that an undo or a second phone never miscounts. */
function countRemainingUnits(medication: Medication, supply: Supply, context: SchedulerContext) {
  let unitCount = supply.unitCount;
  // Starting two days early covers every zone, and yesterday's dose taken late.
  let date = addDaysToDate(
    toLocalDate(supply.countedAt, () => 0),
    -2,
  );
  while (date <= context.clock.today && unitCount > 0) {
    const takenDoses = listDoses([medication], date, context).filter(
      (dose) => isTaken(dose) && (dose.loggedAt ?? 0) > supply.countedAt,
    );
    unitCount -= takenDoses.length * supply.unitsPerDose;
    date = addDaysToDate(date, 1);
  }
  return Math.max(roundUnits(unitCount), 0);
}

function roundUnits(unitCount: number): number {
  return Math.round(unitCount * 100) / 100;
}

export function forecastSupply(
  medication: Medication,
  context: SchedulerContext,
): SupplyForecast | null {
  const { supply } = medication;
  if (!supply) return null;
  const remainingUnits = countRemainingUnits(medication, supply, context);
  let doseCount = 0;
  for (let dayOffset = 0; dayOffset <= FORECAST_DAYS; dayOffset++) {
    const date = addDaysToDate(context.clock.today, dayOffset);
    doseCount += listDoses([medication], date, context).filter(isPending).length;
    if (roundUnits(doseCount * supply.unitsPerDose) > remainingUnits) {
      return { remainingUnits, runOutDate: date, isLow: dayOffset <= REFILL_NOTICE_DAYS };
    }
  }
  return { remainingUnits, runOutDate: null, isLow: false };
}
