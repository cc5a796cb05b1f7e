import type { Language } from '@salpim/domain/language';
import type { Option } from '../../components/ui/option';

/** Each language is named in itself, so that it can be found whatever the current language. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];
