import type { ReportCommunication } from '@/database/reportRecords';

import { countMatches, rankByName, rankGroups } from './statistics';

export function computeCommunicationSummary(communications: ReportCommunication[]) {
  return {
    communications,
    byChannel: rankGroups(communications, (communication) => communication.channel),
    byParty: rankByName(communications, (communication) => communication.party),
    referencedCount: countMatches(communications, ({ references }) => references.length > 0),
    openFollowUpCount: countMatches(
      communications,
      ({ followUpOn, followUpCompletedAt }) => followUpOn !== null && followUpCompletedAt === null,
    ),
  };
}

export type CommunicationSummary = ReturnType<typeof computeCommunicationSummary>;
