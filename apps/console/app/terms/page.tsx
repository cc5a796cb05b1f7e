import { LegalPage } from '../../features/sign-in/LegalPage';

export default function TermsRoute() {
  return <LegalPage name="terms" />;
}
