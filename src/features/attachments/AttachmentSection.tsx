import type { Owner } from '@/domain/recordTypes';

export function AttachmentSection(_props: { owner: Owner }) {
  return null;
}
