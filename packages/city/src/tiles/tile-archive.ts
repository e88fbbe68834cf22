import type { Tiles } from '../city';

export interface PackedTile {
  z: number;
  x: number;
  y: number;
  bytes: Uint8Array;
}

const COUNT_BYTES = 4;
const ROW_BYTES = 16;

/** A count, then a row of z, x, y and length for each tile, then the tiles. All numbers are 32 bits. */
export function packTiles(tiles: readonly PackedTile[]): Uint8Array {
  const numbers = [tiles.length, ...tiles.flatMap(({ z, x, y, bytes }) => [z, x, y, bytes.length])];
  const header = Buffer.alloc(COUNT_BYTES + tiles.length * ROW_BYTES);
  numbers.forEach((value, index) => header.writeUInt32LE(value, index * 4));
  return Buffer.concat([header, ...tiles.map((tile) => tile.bytes)]);
}

export function openTiles(bytes: Uint8Array): Tiles {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const headerEnd = COUNT_BYTES + view.getUint32(0, true) * ROW_BYTES;
  const tiles = new Map<string, Uint8Array>();
  for (let row = COUNT_BYTES, start = headerEnd; row < headerEnd; row += ROW_BYTES) {
    const [z, x, y, length] = [0, 4, 8, 12].map((offset) => view.getUint32(row + offset, true));
    tiles.set(`${z}/${x}/${y}`, bytes.subarray(start, start + length));
    start += length;
  }
  return { tile: (z, x, y) => tiles.get(`${z}/${x}/${y}`) ?? null };
}
