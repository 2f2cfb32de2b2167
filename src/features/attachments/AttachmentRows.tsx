import type { Owner } from '@/domain/recordTypes';

export function AttachmentRows(_props: { owner: Owner }) {
  return null;
}
