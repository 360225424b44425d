/** Generates files that a browser plays or shows and that the server accepts, also under Node. */

/** One byte a sample, and few of them, so that ten minutes fit in `localStorage`. */
const SAMPLE_RATE = 4000;
const WAV_HEADER_LENGTH = 44;
const PORTRAIT_SIZE = 240;

const encodeText = (text: string) => Array.from(text, character => character.charCodeAt(0));
const encodeUint16 = (value: number) => [value & 0xff, (value >> 8) & 0xff];
const encodeUint32 = (value: number) => [...encodeUint16(value), ...encodeUint16(value >> 16)];

/** Returns a loudness from 0 to 1 that rises and falls like speech. */
export function getAmplitude(timeMs: number): number {
  return (Math.sin(timeMs / 130) * Math.sin(timeMs / 710)) ** 2 * 0.4 + 0.003;
}

export function buildWav(durationMs: number): Uint8Array<ArrayBuffer> {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE);
  const header = [
    [encodeText('RIFF'), encodeUint32(WAV_HEADER_LENGTH - 8 + sampleCount), encodeText('WAVE')],
    [encodeText('fmt '), encodeUint32(16), encodeUint16(1), encodeUint16(1)],
    [encodeUint32(SAMPLE_RATE), encodeUint32(SAMPLE_RATE), encodeUint16(1), encodeUint16(8)],
    [encodeText('data'), encodeUint32(sampleCount)],
  ].flat(2);
  const content = new Uint8Array(WAV_HEADER_LENGTH + sampleCount).map((_, index) => {
    const timeSec = index / SAMPLE_RATE;
    return 128 + 127 * getAmplitude(timeSec * 1000) * Math.sin(2 * Math.PI * 220 * timeSec);
  });
  content.set(header);
  return content;
}

/** Returns the duration of a file from `buildWav`, or null for any other content. */
export function findWavDurationMs(content: Uint8Array): number | null {
  if (String.fromCharCode(...content.subarray(0, 4)) !== 'RIFF') return null;
  return ((content.length - WAV_HEADER_LENGTH) / SAMPLE_RATE) * 1000;
}

/** The colors of the background, the head and the shoulders. */
const PALETTES = [
  [0xd3e7df, 0x9c6644, 0x0b6b5a],
  [0xfbe9cf, 0x6f4a32, 0x8a4200],
  [0xdde3f2, 0xe0ac8a, 0x33477a],
];

function getColorIndex(x: number, y: number): number {
  if (Math.hypot(x - 120, y - 96) < 48) return 1;
  return Math.hypot(x - 120, y - 256) < 102 ? 2 : 0;
}

/** Draws a head and shoulders as a GIF. Consecutive values of `variant` differ in color. */
export function drawPortrait(variant: number): Uint8Array<ArrayBuffer> {
  const colorTable = Array.from({ length: 128 }, (_, index) => {
    const color = PALETTES[variant % PALETTES.length]?.[index] ?? 0;
    return [color >> 16, (color >> 8) & 0xff, color & 0xff];
  }).flat();
  // With 128 colors and a clear code (0x80) in every block, each LZW code is one pixel's byte.
  const blockLength = PORTRAIT_SIZE / 2;
  const blocks = Array.from({ length: PORTRAIT_SIZE * 2 }, (_, blockIndex) => [
    blockLength + 1,
    0x80,
    ...Array.from({ length: blockLength }, (_, x) =>
      getColorIndex(x + (blockIndex % 2) * blockLength, blockIndex >> 1),
    ),
  ]).flat();
  const dimensions = [...encodeUint16(PORTRAIT_SIZE), ...encodeUint16(PORTRAIT_SIZE)];
  const screenDescriptor = [...encodeText('GIF89a'), ...dimensions, 0xf6, 0, 0];
  const imageDescriptor = [0x2c, 0, 0, 0, 0, ...dimensions, 0, 7];
  const trailer = [1, 0x81, 0, 0x3b];
  return Uint8Array.from([screenDescriptor, colorTable, imageDescriptor, blocks, trailer].flat());
}
