import type { DiseaseInput } from '@salpim/contract/library-inputs';
import {
  diseaseStaffEndpoints,
  type ContentListItem,
  type StaffDisease,
} from '@salpim/contract/library-staff';
import type { Specialty } from '@salpim/domain/specialties';
import { z } from 'zod';
import {
  removeBlankValues,
  toEditorValues,
  type EditorValues,
  type TextOf,
} from '../content/form-values';

/** The most urgent level comes first, as on the phone. */
export const CARE_LEVELS = [
  { level: 'emergency', tone: 'rose' },
  { level: 'today', tone: 'amber' },
  { level: 'routine', tone: 'sky' },
] as const;

export interface DiseaseValues extends EditorValues<TextOf<DiseaseInput>> {
  specialty: Specialty | null;
  /** Whole items rather than ids, so that a restored draft can show their titles. */
  relatedArticles: ContentListItem[];
  relatedVideos: ContentListItem[];
}

export const diseaseFormSchema = z.preprocess(
  (values: DiseaseValues) => ({
    ...removeBlankValues(values),
    relatedArticleIds: values.relatedArticles.map(({ id }) => id),
    relatedVideoIds: values.relatedVideos.map(({ id }) => id),
  }),
  diseaseStaffEndpoints.update.body,
);

export function toDiseaseValues(disease: StaffDisease | undefined): DiseaseValues {
  return {
    ...toEditorValues(disease, {
      name: '',
      aliases: [],
      symptoms: [],
      overview: '',
      care: '',
      seekCare: { routine: [], today: [], emergency: [] },
    }),
    specialty: disease?.specialty ?? null,
    relatedArticles: disease?.relatedArticles ?? [],
    relatedVideos: disease?.relatedVideos ?? [],
  };
}
