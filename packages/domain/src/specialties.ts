import type { LocalizedText } from './language';

export const SPECIALTY_NAMES = {
  'internal-medicine': { ko: '내과', en: 'Internal medicine' },
  paediatrics: { ko: '소아청소년과', en: 'Paediatrics' },
  otolaryngology: { ko: '이비인후과', en: 'Ear, nose and throat' },
  dermatology: { ko: '피부과', en: 'Dermatology' },
  orthopaedics: { ko: '정형외과', en: 'Orthopaedics' },
  dentistry: { ko: '치과', en: 'Dentistry' },
  ophthalmology: { ko: '안과', en: 'Ophthalmology' },
  'obstetrics-gynaecology': { ko: '산부인과', en: 'Obstetrics and gynaecology' },
  psychiatry: { ko: '정신건강의학과', en: 'Psychiatry' },
  'family-medicine': { ko: '가정의학과', en: 'Family medicine' },
  urology: { ko: '비뇨의학과', en: 'Urology' },
  neurology: { ko: '신경과', en: 'Neurology' },
  'general-surgery': { ko: '외과', en: 'General surgery' },
  neurosurgery: { ko: '신경외과', en: 'Neurosurgery' },
  rehabilitation: { ko: '재활의학과', en: 'Rehabilitation' },
  'pain-medicine': { ko: '마취통증의학과', en: 'Anaesthesia and pain' },
  'plastic-surgery': { ko: '성형외과', en: 'Plastic surgery' },
  'cardiothoracic-surgery': { ko: '심장혈관흉부외과', en: 'Cardiothoracic surgery' },
  'emergency-medicine': { ko: '응급의학과', en: 'Emergency medicine' },
  'korean-medicine': { ko: '한방', en: 'Korean medicine' },
  radiology: { ko: '영상의학과', en: 'Radiology' },
  'radiation-oncology': { ko: '방사선종양학과', en: 'Radiation oncology' },
  'nuclear-medicine': { ko: '핵의학과', en: 'Nuclear medicine' },
  pathology: { ko: '병리과', en: 'Pathology' },
  'laboratory-medicine': { ko: '진단검사의학과', en: 'Laboratory medicine' },
  tuberculosis: { ko: '결핵과', en: 'Tuberculosis' },
  'occupational-medicine': { ko: '직업환경의학과', en: 'Occupational medicine' },
  'preventive-medicine': { ko: '예방의학과', en: 'Preventive medicine' },
} as const satisfies Record<string, LocalizedText>;

export type Specialty = keyof typeof SPECIALTY_NAMES;

/** Display order: the most visited specialties come first. */
export const SPECIALTIES = Object.keys(SPECIALTY_NAMES) as [Specialty, ...Specialty[]];
