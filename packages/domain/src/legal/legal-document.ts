import type { IsoDate } from '@salpim/domain/korea-time';
import type { LocalizedText } from '@salpim/domain/language';

export interface LegalDocument {
  effectiveDate: IsoDate;
  sections: { title: LocalizedText; paragraphs: LocalizedText[] }[];
}
