import { strings } from './index';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "180 KB" or "2.4 MB" */
export function formatByteCount(byteCount: number): string {
  return byteCount < MEGABYTE
    ? strings.attachments.kilobytes(Math.ceil(byteCount / KILOBYTE))
    : strings.attachments.megabytes((byteCount / MEGABYTE).toFixed(1));
}
