import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { CityError } from '../city-error';

/** Raise this once in a release that changes what the roads, the gazetteer or the tiles store. */
export const FORMAT_VERSION = 2;

const MAGIC = 'RIDECITY';
// After the magic: the version, a checksum of all that follows it, and the length of the JSON outline.
const [VERSION_AT, CHECKSUM_AT, OUTLINE_LENGTH_AT, OUTLINE_AT] = [8, 12, 16, 20];
const COLUMN_TYPES = { Uint8Array, Int32Array, Float32Array };

interface ColumnReference {
  column: keyof typeof COLUMN_TYPES;
  offset: number;
  length: number;
}

const aligned = (offset: number): number => Math.ceil(offset / 8) * 8;

/** Lays out a JSON value whose typed arrays follow it raw, so that loading copies and parses none of them. */
export function packCityFile(contents: object): Buffer {
  const columns: { bytes: Uint8Array; offset: number }[] = [];
  let size = 0;
  const json = JSON.stringify(contents, function (this: Record<string, unknown>, key, value: unknown) {
    const array = this[key];
    const type = Object.values(COLUMN_TYPES).find((each) => array instanceof each);
    if (!type || !ArrayBuffer.isView(array)) return value;
    const offset = size;
    columns.push({ bytes: new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset });
    size = aligned(size + array.byteLength);
    return { column: type.name, offset, length: array.byteLength / type.BYTES_PER_ELEMENT };
  });
  const outline = Buffer.from(json);
  const columnsAt = aligned(OUTLINE_AT + outline.length);
  const file = Buffer.alloc(columnsAt + size);
  file.write(MAGIC);
  file.writeUInt32LE(FORMAT_VERSION, VERSION_AT);
  file.writeUInt32LE(outline.length, OUTLINE_LENGTH_AT);
  file.set(outline, OUTLINE_AT);
  for (const { bytes, offset } of columns) file.set(bytes, columnsAt + offset);
  file.writeUInt32LE(crc32(file.subarray(OUTLINE_LENGTH_AT)), CHECKSUM_AT);
  return file;
}

/** Reads a file of this format or an earlier one. */
export async function readCityFile<Contents>(path: string): Promise<Contents & { format: number }> {
  const file = await readFile(path).catch((cause: Error) => {
    throw new CityError(`No city could be read (${cause.message}). Make one with "city import".`, { cause });
  });
  if (file.length < OUTLINE_AT || file.toString('latin1', 0, MAGIC.length) !== MAGIC) {
    throw new CityError(`${path} is not a city file. Make one with "city import".`);
  }
  const version = file.readUInt32LE(VERSION_AT);
  if (version < 1 || version > FORMAT_VERSION) {
    throw new CityError(
      `${path} has format ${version}, and this release reads formats up to ${FORMAT_VERSION}. Run "city import" again.`,
    );
  }
  if (file.readUInt32LE(CHECKSUM_AT) !== crc32(file.subarray(OUTLINE_LENGTH_AT))) {
    throw new CityError(`${path} is damaged. Run "city import" again.`);
  }
  const outlineEnd = OUTLINE_AT + file.readUInt32LE(OUTLINE_LENGTH_AT);
  const columnsAt = file.byteOffset + aligned(outlineEnd);
  const contents = JSON.parse(
    file.toString('utf8', OUTLINE_AT, outlineEnd),
    (_key, value: ColumnReference | null) =>
      value?.column
        ? new COLUMN_TYPES[value.column](file.buffer, columnsAt + value.offset, value.length)
        : value,
  ) as Contents;
  return { ...contents, format: version };
}
