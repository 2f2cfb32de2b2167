import { RETENTION_DAYS } from '@/domain/deletion';
import type { RecordType } from '@/domain/record';

import { formatCount, RECORD_NOUNS } from './counts';
import { deadlinesStrings } from './deadlines';

interface RecordCount {
  recordType: RecordType;
  count: number;
}

/** A no-break space keeps the count on the line of its noun. */
function formatRecordCount({ recordType, count }: RecordCount): string {
  return formatCount(count, RECORD_NOUNS[recordType]).replace(' ', '\u00A0');
}

function joinWords(words: string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

export const deletionStrings = {
  deleted: (recordName: string) => `${recordName} deleted`,
  deleteFailed: 'That could not be deleted. Nothing was changed.',
  filesRemain: 'Deleted. Some files will be removed the next time Onrecord starts.',

  recentlyDeleted: {
    title: 'Recently Deleted',
    explanation: `Deleted items stay here for ${RETENTION_DAYS} days. Then they are erased, with their files.`,
    emptyTitle: 'Nothing here',
    emptyMessage: `Anything you delete stays here for ${RETENTION_DAYS} days, so you can restore it.`,
    daysLeft: (count: number) =>
      count === 0 ? 'Due to be erased' : deadlinesStrings.daysLeft(count),
    contents: (counts: RecordCount[]) => `With ${joinWords(counts.map(formatRecordCount))}`,
    requestTitle: (insurer: string | null) => (insurer ? `Request to ${insurer}` : 'Request'),
  },

  restore: {
    action: 'Restore',
    actionFor: (title: string) => `Restore ${title}`,
    done: (recordName: string) => `${recordName} restored`,
    failed: 'That could not be restored. It is still in Recently Deleted.',
    parentsTitle: 'Restore what it belongs to?',
    parentsMessage: (parentTitles: string[]) =>
      `This belongs to ${joinWords(parentTitles.map((title) => `“${title}”`))}, which you also deleted. Everything deleted with ${parentTitles.length === 1 ? 'it' : 'them'} comes back too.`,
    parentsConfirm: 'Restore all',
  },

  purge: {
    action: 'Delete now',
    actionFor: (title: string) => `Delete now: ${title}`,
    title: (recordType: RecordType) => `Erase this ${RECORD_NOUNS[recordType]}?`,
    message: (title: string, earlierItemCount: number) => {
      const earlierItems =
        earlierItemCount > 0
          ? `, including ${formatCount(earlierItemCount, 'other item')} in this list`
          : '';
      return `“${title}” and everything that belongs to it will be erased from this phone${earlierItems}. This cannot be undone.`;
    },
    done: 'Erased from this phone',
    allAction: 'Delete all now',
    allTitle: 'Erase everything in Recently Deleted?',
    allMessage: (count: number) =>
      `${formatCount(count, 'item')} and any files will be erased from this phone. This cannot be undone.`,
  },

  allData: {
    action: 'Delete all data',
    description: 'Erase every record and file on this phone',
    title: 'Delete all data?',
    message:
      'Every record, file, reminder and unfinished form will be erased, along with Recently Deleted. Only a backup you have made can bring them back. Pro and your settings stay.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
};
