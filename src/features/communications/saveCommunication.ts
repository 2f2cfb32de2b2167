import { createCommunication, updateCommunication } from '@/database/communications';
import type { Session } from '@/database/database';
import type { Channel, Communication } from '@/domain/communication';
import {
  type CallFormFields,
  type CommunicationFormFields,
  joinOccurredAt,
} from '@/domain/communicationForm';
import { strings } from '@/i18n';

function createReferenceFields(channel: Channel, value: string | null) {
  const { call, fields } = strings.communications;
  return value ? { label: channel === 'phone' ? call.reference : fields.reference, value } : null;
}

export function saveCall(session: Session, values: CallFormFields): Promise<string> {
  const { startedAt, referenceValue, ...fields } = values;
  return createCommunication(
    session,
    { ...fields, occurredAt: startedAt ?? session.now },
    createReferenceFields(fields.channel, referenceValue),
  );
}

/** Creates a communication, or updates `existing`. */
export async function saveCommunication(
  session: Session,
  values: CommunicationFormFields,
  existing?: Communication,
): Promise<void> {
  const { occurredOn, occurredTime, referenceValue, ...otherFields } = values;
  const original = existing?.occurredAt ?? session.now;
  const occurredAt = joinOccurredAt({ occurredOn, occurredTime }, session.timeZone, original);
  const fields = { ...otherFields, occurredAt };

  if (existing) await updateCommunication(session, existing.id, fields);
  else
    await createCommunication(
      session,
      fields,
      createReferenceFields(fields.channel, referenceValue),
    );
}
