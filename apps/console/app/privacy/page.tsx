import { LegalPage } from '../../features/sign-in/LegalPage';

export default function PrivacyRoute() {
  return <LegalPage name="privacy" />;
}
