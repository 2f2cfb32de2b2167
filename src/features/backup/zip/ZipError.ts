import { TransferError } from '@/features/archive/TransferError';
import { strings } from '@/i18n';

export type ZipErrorCode = 'damaged' | 'unsupported' | 'entry_too_large';

/** `message` is the user text for `code`, and `cause` is the technical `detail`. */
export class ZipError extends TransferError {
  constructor(
    readonly code: ZipErrorCode,
    detail: string,
  ) {
    super(strings.backup.errors[code], { cause: detail });
  }
}
