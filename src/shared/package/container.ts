import {deflateSync, inflateSync} from 'fflate';
import {corrupt, PackageError} from './PackageError';

export const PACKAGE_FORMAT_VERSION = 2;

/** About a hundred times the largest ski area. */
export const MAX_PACKAGE_BYTES = 32 * 1024 * 1024;

const MAGIC = 0x534b4947; // "SKIG"
const HEADER_BYTES = 6;
const SECTION_HEADER_BYTES = 8;

/** Inflates a section when called, so a reader pays only for what it uses. */
export type Section = () => Uint8Array;

function checkSize(bytes: number): void {
  if (bytes > MAX_PACKAGE_BYTES) {
    throw new PackageError(
      'too_large',
      `The package takes ${bytes} bytes, and the limit is ${MAX_PACKAGE_BYTES}.`,
    );
  }
}

/** Only text is compressed. Numbers come packed, and inflating them would cost more time than it saves room. */
export function packSections(
  sections: readonly {raw: Uint8Array; isText?: boolean}[],
): Uint8Array {
  sections.forEach(({raw}) => checkSize(raw.length));
  const parts = sections.map(({raw, isText}) => ({
    raw,
    deflated: deflateSync(raw, {level: isText ? 9 : 0, mem: 8}),
  }));
  const size = parts.reduce(
    (sum, {deflated}) => sum + SECTION_HEADER_BYTES + deflated.length,
    HEADER_BYTES,
  );
  checkSize(size);

  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, MAGIC);
  view.setUint16(4, PACKAGE_FORMAT_VERSION);
  let offset = HEADER_BYTES;
  for (const {raw, deflated} of parts) {
    view.setUint32(offset, deflated.length);
    view.setUint32(offset + 4, raw.length);
    bytes.set(deflated, offset + SECTION_HEADER_BYTES);
    offset += SECTION_HEADER_BYTES + deflated.length;
  }
  return bytes;
}

export function unpackSections(bytes: Uint8Array): {
  format: number;
  sections: Section[];
} {
  checkSize(bytes.length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < HEADER_BYTES || view.getUint32(0) !== MAGIC) {
    throw corrupt('it does not start like a resort package');
  }
  const version = view.getUint16(4);
  if (version > PACKAGE_FORMAT_VERSION) {
    throw new PackageError(
      'newer_format',
      `The package has format ${version}, and this release reads up to ${PACKAGE_FORMAT_VERSION}.`,
    );
  }
  if (version === 0) throw corrupt('it has no format version');

  const sections: Section[] = [];
  for (let offset = HEADER_BYTES; offset < bytes.length;) {
    const start = offset + SECTION_HEADER_BYTES;
    if (start > bytes.length) throw corrupt('it is cut short');
    const end = start + view.getUint32(offset);
    if (end > bytes.length) throw corrupt('it is cut short');
    const rawLength = view.getUint32(offset + 4);
    checkSize(rawLength);
    sections.push(() => inflate(bytes.subarray(start, end), rawLength));
    offset = end;
  }
  return {format: version, sections};
}

function inflate(deflated: Uint8Array, rawLength: number): Uint8Array {
  let raw: Uint8Array;
  try {
    // The buffer never grows, and its spare byte shows an overrun.
    raw = inflateSync(deflated, {out: new Uint8Array(rawLength + 1)});
  } catch {
    throw corrupt('a section does not decompress');
  }
  if (raw.length !== rawLength) throw corrupt('a section has the wrong size');
  return raw;
}
