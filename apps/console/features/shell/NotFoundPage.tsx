'use client';

import { useTranslation } from 'react-i18next';
import { ButtonLink } from '../../components/ui/Button';
import { StandalonePage } from './StandalonePage';

export function NotFoundPage() {
  const { t } = useTranslation('shell');
  return (
    <StandalonePage title={t('notFoundTitle')} description={t('notFoundMessage')}>
      <ButtonLink href="/">{t('goHome')}</ButtonLink>
    </StandalonePage>
  );
}
