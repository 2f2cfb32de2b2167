import type { ByteSource } from './byteSource';
import { ZipError } from './ZipError';
import {
  createView,
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  readRange,
  readRecord,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './zipRecords';

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  dataOffset: number;
}

const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_COUNT_MARKER = 0xffff;
const ZIP64_SIZE_MARKER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 1;

/**
 * Reads the central directory. fflate's streaming `Unzip` is not used, because it finds the end
 * of an entry by scanning for signatures, which a stored PDF may contain, and checks no CRC.
 */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await locateDirectory(source);
  const entries: ZipEntry[] = [];
  let offset = directory.offset;

  while (offset < directory.offset + directory.size) {
    const header = await readRecord(source, offset, DIRECTORY_HEADER);
    const nameSize = header.getUint16(28, true);
    const extraSize = header.getUint16(30, true);
    const commentSize = header.getUint16(32, true);
    const fields = await readRange(source, offset + DIRECTORY_HEADER.size, nameSize + extraSize);
    const zip64Values = readZip64Values(createView(fields.subarray(nameSize)));
    const readSize = (fieldOffset: number) => {
      const value = header.getUint32(fieldOffset, true);
      return value === ZIP64_SIZE_MARKER ? (zip64Values.shift() ?? value) : value;
    };

    const name = new TextDecoder().decode(fields.subarray(0, nameSize));
    entries.push({
      name,
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      compressionMethod: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      // The ZIP64 extra field lists these three in this order.
      size: readSize(24),
      compressedSize: readSize(20),
      dataOffset: await findDataOffset(source, readSize(42), name),
    });
    offset += DIRECTORY_HEADER.size + nameSize + extraSize + commentSize;
  }
  return entries;
}

/** No CRC covers a name, so its copy in the local header is what reveals damage to it. */
async function findDataOffset(source: ByteSource, headerOffset: number, expectedName: string) {
  const header = await readRecord(source, headerOffset, LOCAL_HEADER);
  const nameOffset = headerOffset + LOCAL_HEADER.size;
  const nameBytes = await readRange(source, nameOffset, header.getUint16(26, true));
  if (new TextDecoder().decode(nameBytes) !== expectedName) {
    throw new ZipError('damaged', `Entry "${expectedName}" has another name in its local header.`);
  }
  return nameOffset + nameBytes.length + header.getUint16(28, true);
}

async function locateDirectory(source: ByteSource) {
  const endOffset = await findEndRecordOffset(source);
  const endRecord = await readRecord(source, endOffset, END_RECORD);
  const entryCount = endRecord.getUint16(10, true);
  const offset = endRecord.getUint32(16, true);
  if (entryCount !== ZIP64_COUNT_MARKER && offset !== ZIP64_SIZE_MARKER) {
    return { size: endRecord.getUint32(12, true), offset };
  }

  const locator = await readRecord(source, endOffset - ZIP64_LOCATOR.size, ZIP64_LOCATOR);
  const zip64Record = await readRecord(source, readUint64(locator, 8), ZIP64_END_RECORD);
  return { size: readUint64(zip64Record, 40), offset: readUint64(zip64Record, 48) };
}

async function findEndRecordOffset(source: ByteSource): Promise<number> {
  const tailSize = Math.min(source.size, END_RECORD.size + MAX_COMMENT_SIZE);
  const tailOffset = source.size - tailSize;
  const tail = createView(await readRange(source, tailOffset, tailSize));

  for (let index = tailSize - END_RECORD.size; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) === END_RECORD.signature) return tailOffset + index;
  }
  throw new ZipError('damaged', 'The end of central directory record is missing.');
}

function readZip64Values(extraFields: DataView): number[] {
  const values: number[] = [];
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    const fieldEnd = offset + 4 + extraFields.getUint16(offset + 2, true);
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      const valuesEnd = Math.min(fieldEnd, extraFields.byteLength);
      for (let index = offset + 4; index + 8 <= valuesEnd; index += 8) {
        values.push(readUint64(extraFields, index));
      }
    }
    offset = fieldEnd;
  }
  return values;
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
