import Check from 'lucide-react-native/icons/check';

import { setFollowUpCompleted } from '@/database/communications';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';

export function CompleteFollowUpButton({ id }: { id: string }) {
  const completion = useDatabaseMutation((session) => setFollowUpCompleted(session, id, true));
  return (
    <Button
      label={strings.communications.followUp.markDone}
      icon={Check}
      isLoading={completion.isPending}
      onPress={completion.mutate}
    />
  );
}
