import type { Language } from './language';
import { SPECIALTY_NAMES } from './specialties';

/** Keyed by HIRA's names, which divide dentistry and Korean medicine into further departments. */
const ENGLISH_NAMES = new Map<string, string>([
  ...Object.values(SPECIALTY_NAMES).map(({ ko, en }) => [ko, en] as const),
  ['구강악안면외과', 'Oral and maxillofacial surgery'],
  ['치과보철과', 'Prosthodontics'],
  ['치과교정과', 'Orthodontics'],
  ['소아치과', 'Paediatric dentistry'],
  ['치주과', 'Periodontics'],
  ['치과보존과', 'Conservative dentistry'],
  ['구강내과', 'Oral medicine'],
  ['영상치의학과', 'Dental radiology'],
  ['구강병리과', 'Oral pathology'],
  ['예방치과', 'Preventive dentistry'],
  ['통합치의학과', 'Advanced general dentistry'],
  ['한방내과', 'Korean internal medicine'],
  ['한방부인과', 'Korean medicine gynaecology'],
  ['한방소아과', 'Korean medicine paediatrics'],
  ['한방안·이비인후·피부과', 'Korean medicine eye/ENT/skin care'],
  ['한방신경정신과', 'Korean medicine neuropsychiatry'],
  ['한방재활의학과', 'Korean medicine rehabilitation'],
  ['한방응급', 'Korean medicine emergency care'],
  ['침구과', 'Acupuncture and moxibustion'],
  ['사상체질과', 'Sasang constitutional medicine'],
]);

/** Lists departments in `language`. A name without a translation stays as it was published. */
export function formatDepartments(departments: string[], language: Language): string {
  return departments
    .map((name) => (language === 'en' && ENGLISH_NAMES.get(name)) || name)
    .join(', ');
}
