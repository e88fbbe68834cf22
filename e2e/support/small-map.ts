import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { shifted } from '@ride/contract';
import { PbfWriter } from 'pbf';

const BLOCKS = 8;
const BLOCK_M = 100;
const corner = { lat: 5.824, lng: -73.036 };

/** Where Calle `row + 1` meets Carrera `column + 1`. */
export const crossing = (row: number, column: number) => shifted(corner, row * BLOCK_M, column * BLOCK_M);

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: string, data: Uint8Array): Buffer {
  const blob = message(
    (pbf) => (pbf.writeVarintField(2, data.length), pbf.writeBytesField(3, deflateSync(data))),
  );
  const header = message((pbf) => (pbf.writeStringField(1, type), pbf.writeVarintField(3, blob.length)));
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values: number[]) => values.map((value, index) => value - (values[index - 1] ?? 0));

/** An invented grid of streets in Colombia, as an OpenStreetMap PBF file. */
export function writeSmallMap(file: string): void {
  const lines = Array.from({ length: BLOCKS + 1 }, (_, index) => index);
  const idAt = (row, column) => row * lines.length + column + 1;
  const nodes = [
    ...lines.flatMap((row) => lines.map((column) => ({ ...crossing(row, column), tags: {} }))),
    { ...crossing(4.5, 4.5), tags: { place: 'town', name: 'Villa Nueva' } },
    { ...crossing(4.1, 5.5), tags: { amenity: 'library', name: 'Biblioteca Municipal' } },
  ];
  const ways = lines.flatMap((line) => [
    { name: `Calle ${line + 1}`, refs: lines.map((column) => idAt(line, column)) },
    { name: `Carrera ${line + 1}`, refs: lines.map((row) => idAt(row, line)) },
  ]);
  const strings = [''];
  const indexOf = (text: string) => strings.push(text) - 1;

  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map((_, index) => index + 1)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => Math.round(lng * 1e7))));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(indexOf), 0]),
    );
  });
  const streets = ways.map(({ name, refs }, index) =>
    message((pbf) => {
      pbf.writeVarintField(1, index + 1);
      pbf.writePackedVarint(2, ['highway', 'name'].map(indexOf));
      pbf.writePackedVarint(3, ['residential', name].map(indexOf));
      pbf.writePackedSVarint(8, deltas(refs));
    }),
  );
  const data = message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    pbf.writeBytesField(
      2,
      message((group) => group.writeBytesField(2, dense)),
    );
    pbf.writeBytesField(
      2,
      message((group) => streets.forEach((way) => group.writeBytesField(3, way))),
    );
  });
  const header = message((pbf) =>
    ['OsmSchema-V0.6', 'DenseNodes'].forEach((name) => pbf.writeStringField(4, name)),
  );
  writeFileSync(file, Buffer.concat([fileBlock('OSMHeader', header), fileBlock('OSMData', data)]));
}
