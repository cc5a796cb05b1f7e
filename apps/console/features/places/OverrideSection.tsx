import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';

interface OverrideSectionProps {
  title: string;
  isOverridden: boolean;
  /** True when saving will remove the override. */
  isRestoring: boolean;
  onRestoringChange: (isRestoring: boolean) => void;
  children: ReactNode;
}

export function OverrideSection({
  title,
  isOverridden,
  isRestoring,
  onRestoringChange,
  children,
}: OverrideSectionProps) {
  const { t } = useTranslation('places');
  return (
    <section className="space-y-2">
      <div className="flex flex-wrap items-center gap-2">
        <h3 className="font-bold">{title}</h3>
        {isOverridden && (
          <>
            <Badge tone="brand">{t('corrected')}</Badge>
            <Button
              variant="secondary"
              size="small"
              className="ml-auto"
              onClick={() => onRestoringChange(!isRestoring)}
            >
              {t(isRestoring ? 'undo' : 'restore')}
            </Button>
          </>
        )}
      </div>
      {isRestoring ? <Notice>{t('restorePending')}</Notice> : children}
    </section>
  );
}
