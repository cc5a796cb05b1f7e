import { reportTargetSchema } from '@salpim/contract/reports';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import { useSessionStore } from '../../store/session';
import { SignInPrompt } from '../account/SignInPrompt';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ReportForm } from './ReportForm';

export function ReportScreen() {
  const { t } = useTranslation('reports');
  const target = reportTargetSchema.safeParse(useLocalSearchParams()).data;
  // The form stays mounted through an expired session, so that its text survives signing in again.
  const isGuest = useSessionStore((state) => !state.session && !state.expiredUser);
  if (!target) return <NotFoundScreen />;
  if (!isGuest) return <ReportForm target={target} />;

  return (
    <Screen title={t(`titles.${target.targetType}`)}>
      <SignInPrompt icon="flag" title={t('signInTitle')} />
    </Screen>
  );
}
