export const ARCHIVE_IDS = {
  treatment: 'a0000000-0000-4000-8000-000000000001',
  request: 'a0000000-0000-4000-8000-000000000002',
  denial: 'a0000000-0000-4000-8000-000000000003',
  communication: 'a0000000-0000-4000-8000-000000000004',
  attachment: 'a0000000-0000-4000-8000-000000000005',
  other: 'a0000000-0000-4000-8000-000000000099',
};

type Elements = 'treatment' | 'request' | 'denial' | 'communication' | 'attachment';

/**
 * An archive as another program would write it: no status history, and no optional key. A key that
 * `overrides` sets to undefined is absent from the JSON.
 */
export function createMinimalArchive(overrides: Partial<Record<Elements, object>> = {}) {
  const { treatment: treatmentId, request: requestId } = ARCHIVE_IDS;
  const timestamps = { createdAt: '2026-10-01T12:00:00Z', updatedAt: '2026-11-20T12:00:00Z' };
  return {
    schemaVersion: 1,
    exportedAt: '2027-01-05T12:00:00Z',
    treatments: [
      { id: treatmentId, name: 'Dupilumab', kind: 'drug', ...timestamps, ...overrides.treatment },
    ],
    requests: [
      { id: requestId, treatmentId, status: 'denied', ...timestamps, ...overrides.request },
    ],
    denials: [
      {
        id: ARCHIVE_IDS.denial,
        requestId,
        reasonCategory: 'non_formulary',
        originalWording: 'Not on the list of covered drugs.',
        decidedOn: '2026-11-20',
        appealDeadline: '2027-01-20',
        ...overrides.denial,
      },
    ],
    communications: [
      {
        id: ARCHIVE_IDS.communication,
        treatmentId,
        requestId,
        occurredAt: '2026-12-01T17:00:00Z',
        channel: 'phone',
        party: 'Example Health',
        summary: 'Asked for the exception form.',
        ...overrides.communication,
      },
    ],
    attachments: [
      {
        id: ARCHIVE_IDS.attachment,
        ownerType: 'request',
        ownerId: requestId,
        fileName: 'Notice.pdf',
        mimeType: 'application/pdf',
        bytes: 2048,
        addedAt: '2026-11-22T12:00:00Z',
        ...overrides.attachment,
      },
    ],
  };
}

/** Adds a reminder three days before the appeal deadline. */
export function createArchiveWithReminder() {
  const reminder = {
    id: ARCHIVE_IDS.other,
    ownerType: 'denial',
    ownerId: ARCHIVE_IDS.denial,
    dueOn: '2027-01-20',
    leadDays: 3,
    fireAt: '2027-01-17T14:00:00Z',
    active: true,
  };
  return { ...createMinimalArchive(), reminders: [reminder] };
}
