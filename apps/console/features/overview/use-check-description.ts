import type { SetupCheck } from '@salpim/contract/overview-staff';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/format';

const MAX_LISTED_SPECIALTIES = 6;

export function useCheckDescription(check: SetupCheck): string {
  const { t } = useTranslation('overview', { keyPrefix: 'checklist' });
  const { formatDate, formatSpecialty } = useFormatters();

  switch (check.kind) {
    case 'places': {
      const [missingKind] = check.missingKinds;
      if (!check.releaseDate) return t('places.none');
      if (missingKind) return t(`places.missing.${missingKind}`);
      return t(check.needsAttention ? 'places.outdated' : 'places.current', {
        date: formatDate(check.releaseDate),
      });
    }
    case 'doctors': {
      const names = check.missingSpecialties.map(formatSpecialty);
      if (names.length === 0) return t('doctors.complete');
      if (names.length === SPECIALTIES.length) return t('doctors.none');
      const specialties = names.slice(0, MAX_LISTED_SPECIALTIES).join(' · ');
      const otherCount = names.length - MAX_LISTED_SPECIALTIES;
      return t(otherCount > 0 ? 'doctors.missingMany' : 'doctors.missing', {
        specialties,
        otherCount,
      });
    }
    case 'articles':
    case 'encyclopedia':
      return check.needsAttention
        ? t('nonePublished')
        : t('published', { count: check.publishedCount });
    case 'quiz':
      if (check.filledDayCount === 0) return t('quiz.none');
      return t(check.needsAttention ? 'quiz.low' : 'quiz.filled', { count: check.filledDayCount });
    case 'gifts':
      return check.needsAttention
        ? t('gifts.none')
        : t('gifts.available', { count: check.availableCount });
    case 'holidays':
      if (!check.lastDate) return t('holidays.none');
      return t(check.needsAttention ? 'holidays.low' : 'holidays.filled', {
        date: formatDate(check.lastDate),
      });
  }
}
