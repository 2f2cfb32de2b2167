import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';

import { listReferences } from '@/database/references';
import type { Owner } from '@/domain/record';
import type { ReferenceOwnerType } from '@/domain/reference';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { SwipeToDelete } from '@/features/deletion/SwipeToDelete';
import { useCapGuard } from '@/features/pro/useCapGuard';
import { strings } from '@/i18n';
import { ListSection } from '@/ui/ListSection';

import { CopyRow } from './CopyRow';
import { ReferenceRow } from './ReferenceRow';

interface Props {
  owner: Owner<ReferenceOwnerType>;
  memberId?: string | null;
}

export function ReferenceSection({ owner, memberId }: Props) {
  const { ownerType, ownerId } = owner;
  const openWithinCap = useCapGuard();
  const query = useDatabaseQuery(['references', ownerId], (session) =>
    listReferences(session, owner),
  );

  const rows = query.data?.map((reference) => (
    <SwipeToDelete key={reference.id} recordType="reference" id={reference.id}>
      <ReferenceRow
        reference={reference}
        onEdit={() => router.push(`/reference/${reference.id}/edit`)}
      />
    </SwipeToDelete>
  ));
  if (memberId) {
    rows?.unshift(<CopyRow key="memberId" label={strings.references.memberId} value={memberId} />);
  }

  return (
    <ListSection
      title={strings.references.sectionTitle}
      addAction={{
        label: strings.references.addReference,
        icon: Hash,
        onPress: () =>
          openWithinCap('reference', `/reference/new?ownerType=${ownerType}&ownerId=${ownerId}`),
      }}
      onRetry={query.isError ? query.refetch : undefined}
      rows={rows}
    />
  );
}
