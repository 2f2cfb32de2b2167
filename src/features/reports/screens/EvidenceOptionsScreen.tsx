import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';

import type { ReportRequest } from '@/database/reportRecords';
import { useAttachSheet } from '@/features/attachments/useAttachSheet';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { formatByteCount } from '@/i18n/formatByteCount';
import { joinDetails } from '@/i18n/joinDetails';
import { AddRow } from '@/ui/AddRow';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

import {
  type EvidenceSource,
  getDefaultEvidenceSelection,
  loadEvidenceSource,
} from '../evidence/loadEvidenceSource';
import { countExhibitBytes, MAX_PACKET_BYTES, MAX_PACKET_MEGABYTES } from '../evidence/packetSize';
import { ChecklistSection } from './ChecklistSection';
import { listCallItems, listExhibitItems } from './evidenceChecklists';
import { openPreview } from './previewSelection';

const { evidence, titles } = strings.reports;

/** An insurer finds the file by the patient's name and member ID. */
function IncompleteCoverBanner({ request }: { request: ReportRequest }) {
  if (!request.treatment.patientName) {
    const onPress = () => router.push(`/treatment/${request.treatmentId}/edit`);
    return (
      <Banner
        tone="warning"
        message={evidence.noPatient}
        action={{ label: evidence.addPatient, onPress }}
      />
    );
  }
  if (!request.memberId) {
    const onPress = () => router.push(`/request/${request.id}/edit`);
    return (
      <Banner
        tone="warning"
        message={evidence.noMemberId}
        action={{ label: evidence.addMemberId, onPress }}
      />
    );
  }
  return null;
}

function EvidenceOptions({ source }: { source: EvidenceSource }) {
  const { request, attachments, communications } = source;
  // Only the user's own choices are state, so a record that is added meanwhile gets its default.
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [includesNotes, setIncludesNotes] = useState(false);
  const { openAttachSheet, attachSheet } = useAttachSheet({
    ownerType: 'request',
    ownerId: request.id,
  });

  const defaults = getDefaultEvidenceSelection(source);
  const listSelectedIds = (records: { id: string }[], defaultIds: string[]) =>
    records.map(({ id }) => id).filter((id) => choices[id] ?? defaultIds.includes(id));
  const attachmentIds = listSelectedIds(attachments, defaults.attachmentIds);
  const communicationIds = listSelectedIds(communications, defaults.communicationIds);
  const byteCount = countExhibitBytes(attachments.filter(({ id }) => attachmentIds.includes(id)));
  const isTooLarge = byteCount > MAX_PACKET_BYTES;
  const size = formatByteCount(byteCount);

  function changeChoices(ids: string[], isSelected: boolean) {
    setChoices({ ...choices, ...Object.fromEntries(ids.map((id) => [id, isSelected])) });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={joinDetails(request.treatment.name, request.insurer)}
          title={titles.appeal_evidence}
          onBack={navigateBack}
        />
      }
      footer={
        <>
          {isTooLarge && (
            <Banner
              tone="error"
              icon={CircleAlert}
              message={evidence.tooLarge(size, MAX_PACKET_MEGABYTES)}
            />
          )}
          <Button
            label={strings.reports.preview}
            isDisabled={isTooLarge}
            onPress={() =>
              openPreview({ ...defaults, attachmentIds, communicationIds, includesNotes })
            }
          />
        </>
      }
    >
      <Text color="textSecondary">{evidence.alwaysIncluded}</Text>
      <IncompleteCoverBanner request={request} />
      <ChecklistSection
        title={evidence.exhibits}
        items={listExhibitItems(source)}
        selectedIds={attachmentIds}
        onChange={changeChoices}
      >
        {attachments.length > 0 && (
          <Text variant="caption">{evidence.size(size, MAX_PACKET_MEGABYTES)}</Text>
        )}
        <AddRow label={evidence.addExhibit} icon={Paperclip} onPress={openAttachSheet} />
      </ChecklistSection>
      <ChecklistSection
        title={evidence.calls}
        items={listCallItems(source)}
        selectedIds={communicationIds}
        onChange={changeChoices}
      >
        {communications.length === 0 && <Text variant="secondary">{evidence.noCalls}</Text>}
      </ChecklistSection>
      <RowGroup>
        <SwitchRow
          title={evidence.notes}
          subtitle={evidence.notesDetail}
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      </RowGroup>
      {attachSheet}
    </Screen>
  );
}

export function EvidenceOptionsScreen({ requestId }: { requestId: string }) {
  const query = useDatabaseQuery(['evidenceSource', requestId], (session) =>
    loadEvidenceSource(session, requestId),
  );
  return (
    <QueryScreen query={query} title={titles.appeal_evidence}>
      {(source) => <EvidenceOptions source={source} />}
    </QueryScreen>
  );
}
