import { useLocalSearchParams } from 'expo-router';

import { parseProParams } from '@/features/pro/proParams';
import { ProScreen } from '@/features/pro/ProScreen';

export default function ProRoute() {
  return <ProScreen params={parseProParams(useLocalSearchParams())} />;
}
