import { Languages } from 'lucide-react';
import { Button } from '../../components/ui/Button';
import { setLanguage, useLanguage } from '../../lib/i18n';

const OTHER_LANGUAGES = {
  ko: { code: 'en', name: 'English' },
  en: { code: 'ko', name: '한국어' },
} as const;

export function LanguageButton() {
  const { code, name } = OTHER_LANGUAGES[useLanguage()];
  return (
    <Button
      variant="ghost"
      size="small"
      icon={Languages}
      lang={code}
      onClick={() => setLanguage(code)}
    >
      {name}
    </Button>
  );
}
