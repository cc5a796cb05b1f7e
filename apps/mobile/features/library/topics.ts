import { SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../lib/i18n';
import type { Tone } from '../../lib/tokens';
import type { DRAWINGS } from './drawings';

/** What a piece of content is about. It decides the content's label, colour and picture. */
export type Topic = Specialty | 'medication' | 'general';

export interface Artwork {
  tone: Tone;
  drawing: keyof typeof DRAWINGS;
}

export const TOPIC_ARTWORKS: Record<Topic, Artwork> = {
  'internal-medicine': { tone: 'brand', drawing: 'stethoscope' },
  paediatrics: { tone: 'amber', drawing: 'baby' },
  otolaryngology: { tone: 'mint', drawing: 'ear' },
  dermatology: { tone: 'rose', drawing: 'skin' },
  orthopaedics: { tone: 'sky', drawing: 'bone' },
  dentistry: { tone: 'brand', drawing: 'tooth' },
  ophthalmology: { tone: 'mint', drawing: 'eye' },
  'obstetrics-gynaecology': { tone: 'rose', drawing: 'female' },
  psychiatry: { tone: 'sky', drawing: 'mind' },
  'family-medicine': { tone: 'amber', drawing: 'house' },
  urology: { tone: 'brand', drawing: 'kidneys' },
  neurology: { tone: 'rose', drawing: 'brain' },
  'general-surgery': { tone: 'mint', drawing: 'plaster' },
  neurosurgery: { tone: 'sky', drawing: 'spine' },
  rehabilitation: { tone: 'amber', drawing: 'walker' },
  'pain-medicine': { tone: 'brand', drawing: 'bolt' },
  'plastic-surgery': { tone: 'mint', drawing: 'mirror' },
  'cardiothoracic-surgery': { tone: 'sky', drawing: 'heart' },
  'emergency-medicine': { tone: 'rose', drawing: 'siren' },
  'korean-medicine': { tone: 'mint', drawing: 'leaf' },
  radiology: { tone: 'brand', drawing: 'xRay' },
  'radiation-oncology': { tone: 'amber', drawing: 'xRay' },
  'nuclear-medicine': { tone: 'mint', drawing: 'xRay' },
  pathology: { tone: 'rose', drawing: 'flask' },
  'laboratory-medicine': { tone: 'brand', drawing: 'flask' },
  tuberculosis: { tone: 'sky', drawing: 'lungs' },
  'occupational-medicine': { tone: 'amber', drawing: 'shield' },
  'preventive-medicine': { tone: 'mint', drawing: 'shield' },
  medication: { tone: 'amber', drawing: 'capsule' },
  general: { tone: 'mint', drawing: 'apple' },
};

export function getTopic(content: {
  specialty: Specialty | null;
  isMedicationGuide?: boolean;
}): Topic {
  return content.isMedicationGuide ? 'medication' : (content.specialty ?? 'general');
}

export function useTopicName(topic: Topic): string {
  const { t } = useTranslation('library');
  const language = useLanguage();
  return topic === 'medication' || topic === 'general'
    ? t(`topics.${topic}`)
    : SPECIALTY_NAMES[topic][language];
}
