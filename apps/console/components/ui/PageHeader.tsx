import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PageHeaderProps {
  title: string;
  description?: string;
  /** The search field and the create button. */
  children?: ReactNode;
}

export function PageHeader({ title, description, children }: PageHeaderProps) {
  const { t } = useTranslation();
  return (
    <header className="flex flex-wrap items-start justify-between gap-x-6 gap-y-3">
      <title>{`${title} · ${t('appName')}`}</title>
      <div className="min-w-0 flex-1 basis-64">
        <h1 className="text-2xl font-extrabold tracking-tight">{title}</h1>
        {description && <p className="mt-1 text-muted">{description}</p>}
      </div>
      {children && (
        <div className="flex flex-wrap items-center gap-2 max-md:w-full">{children}</div>
      )}
    </header>
  );
}
