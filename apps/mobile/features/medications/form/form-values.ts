import {
  medicationDetailsSchema,
  medicationScheduleSchema,
  supplySchema,
} from '@salpim/contract/medications';
import type { IsoDate } from '@salpim/domain/korea-time';
import {
  getSchedule,
  type Medication,
  type MedicationEdit,
} from '@salpim/domain/medications/medication';
import type { SchedulerContext } from '@salpim/domain/medications/scheduler';
import { forecastSupply } from '@salpim/domain/medications/supply';
import { WEEKDAYS } from '@salpim/domain/opening-hours';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** The decimal keypad shows a comma in some regions. */
const quantityTextSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^\d*([.,]\d{1,2})?$/)
  .transform((text) => Number(text.replace(',', '.')));

export const formSchema = medicationDetailsSchema.extend({
  schedule: medicationScheduleSchema,
  supply: z
    .object({
      unitCount: quantityTextSchema.pipe(supplySchema.shape.unitCount),
      unitsPerDose: quantityTextSchema.pipe(supplySchema.shape.unitsPerDose),
    })
    .nullable(),
});

type FormValues = z.input<typeof formSchema>;
export type FormOutput = z.output<typeof formSchema>;

export interface FormPartProps {
  control: Control<FormValues, unknown, FormOutput>;
}

export function createDefaultValues(today: IsoDate): FormValues {
  return {
    name: '',
    kind: 'medicine',
    memo: '',
    product: null,
    supply: null,
    schedule: {
      doseText: '',
      times: ['08:00'],
      daysOfWeek: WEEKDAYS,
      startDate: today,
      endDate: null,
      active: true,
    },
  };
}

export function toFormValues(medication: Medication, context: SchedulerContext): FormValues {
  const { name, kind, memo, product, supply } = medication;
  return {
    name,
    kind,
    memo,
    product,
    schedule: getSchedule(medication),
    supply: supply && {
      unitCount: String(forecastSupply(medication, context)?.remainingUnits),
      unitsPerDose: String(supply.unitsPerDose),
    },
  };
}

/** `countedAt` is when the amount in the form was true; later doses are subtracted from it. */
export function toMedicationEdit(
  { schedule, supply, ...details }: FormOutput,
  countedAt = Date.now(),
): MedicationEdit {
  return { schedule, details: { ...details, supply: supply && { ...supply, countedAt } } };
}
