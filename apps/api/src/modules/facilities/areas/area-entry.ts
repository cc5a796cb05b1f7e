import type { Area } from '@salpim/contract/facilities';
import type { Coordinates } from '@salpim/domain/facility';
import type { Language, LocalizedText } from '@salpim/domain/language';

export interface AreaEntry extends Coordinates {
  type: Area['type'];
  name: string;
  label: LocalizedText;
  detail: LocalizedText;
  /** The normalised spellings of the area's own name. */
  keys: string[];
  /** The normalised spellings of the enclosing areas' names. */
  parentKeys: string[];
  /** Ranks equally good matches. For an area it is the number of facilities. */
  weight: number;
  hasSubareas: boolean;
}

export function toArea(
  { type, name, label, detail, lat, lng }: AreaEntry,
  language: Language,
): Area {
  return { type, name, label: label[language], detail: detail[language], lat, lng };
}
