import type { IsoDate } from '../korea-time';
import { toSearchKey } from '../text';
import { groupItems } from '../collections';
import { getMedicationState, type Medication, type MedicationDetails } from './medication';

export interface SharedIngredient {
  ingredient: string;
  medications: Medication[];
}

type NamedMedication = Pick<MedicationDetails, 'name' | 'product'>;

/** Matches whole names and ingredients only, because similar names can be different medicines. */
export function matchGuides<Guide extends { guideAliases: string[] }>(
  { name, product }: NamedMedication,
  guides: Guide[],
): Guide[] {
  const keys = new Set([name, ...(product?.ingredients ?? [])].map(toSearchKey));
  return guides.filter(({ guideAliases }) =>
    guideAliases.some((alias) => keys.has(toSearchKey(alias))),
  );
}

/** A medicine without listed ingredients is compared by its name, which may itself be one. */
function listIngredients({ name, product }: NamedMedication): string[] {
  return product?.ingredients.length ? product.ingredients : [name];
}

export function findSharedIngredients(
  medications: Medication[],
  today: IsoDate,
): SharedIngredient[] {
  const entries = medications
    .filter((medication) => getMedicationState(medication, today) === 'active')
    .flatMap((medication) =>
      listIngredients(medication).map((ingredient) => ({ ingredient, medication })),
    );
  return [...groupItems(entries, ({ ingredient }) => toSearchKey(ingredient)).values()]
    .map((group) => ({
      ingredient: group[0].ingredient,
      medications: [...new Set(group.map(({ medication }) => medication))],
    }))
    .filter((shared) => shared.medications.length > 1);
}
