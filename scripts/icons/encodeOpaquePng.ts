import { crc32, deflateSync } from 'node:zlib';

import type { RenderedImage } from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
export const RGB_COLOR_TYPE = 2;
const NO_FILTER = 0;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** The App Store rejects an icon that has an alpha channel, and resvg always writes one. */
export function encodeOpaquePng({
  width,
  height,
  pixels,
}: RenderedImage): Buffer {
  const rgbBytes = pixels.filter((_byte, index) => index % 4 !== 3);
  const scanlines = Array.from({ length: height }, (_, row) => [
    Buffer.of(NO_FILTER),
    rgbBytes.subarray(row * width * 3, (row + 1) * width * 3),
  ]);
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.of(BIT_DEPTH, RGB_COLOR_TYPE, 0, 0, 0),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines.flat()))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
