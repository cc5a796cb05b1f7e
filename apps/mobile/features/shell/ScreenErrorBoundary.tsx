import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { CrashMessage } from './CrashScreen';

/** Replaces only the screen that threw, so that navigation and reminders keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const isHome = usePathname() === '/';
  const leaveScreen = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
  return (
    <CrashMessage retry={retry}>
      {!isHome && <Button variant="outline" label={t('goHome')} onPress={leaveScreen} />}
    </CrashMessage>
  );
}
