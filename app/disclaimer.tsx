import { LegalScreen } from '@/features/legal/LegalScreen';

export default function DisclaimerRoute() {
  return <LegalScreen documentName="disclaimer" />;
}
