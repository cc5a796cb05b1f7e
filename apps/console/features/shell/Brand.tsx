import { useTranslation } from 'react-i18next';

export function Brand() {
  const { t } = useTranslation();
  return (
    <span className="flex items-center gap-2.5 text-base font-extrabold tracking-tight">
      <img src="/console/icon.svg" alt="" className="size-8" />
      {t('appName')}
    </span>
  );
}
