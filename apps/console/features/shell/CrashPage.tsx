import { useTranslation } from 'react-i18next';
import { Button, ButtonLink } from '../../components/ui/Button';
import { StandalonePage } from './StandalonePage';

export function CrashPage() {
  const { t } = useTranslation('shell');
  return (
    <StandalonePage title={t('crashTitle')} description={t('crashMessage')}>
      <Button onClick={() => location.reload()}>{t('reload')}</Button>
      <ButtonLink href="/" variant="secondary">
        {t('goHome')}
      </ButtonLink>
    </StandalonePage>
  );
}
