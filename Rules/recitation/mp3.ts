// Distinguishes MP3 audio from other response bodies, such as an error page sent with status 200.
const ID3_HEADER_BYTES = 10;
// Some encoders leave padding or part of a frame before the first complete frame.
const MAX_LEADING_BYTES = 8192;
const REQUIRED_FRAME_COUNT = 4;

// Layer III bit rates in kbit/s, by the frame header's 4-bit index (ISO/IEC 11172-3 and 13818-3).
const MPEG1_BIT_RATES = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_BIT_RATES = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

// By the frame header's 2-bit version: MPEG 2.5, reserved, MPEG 2, MPEG 1.
const MPEG_VERSIONS = [
  { sampleCount: 576, bitRates: MPEG2_BIT_RATES, sampleRates: [11025, 12000, 8000] },
  undefined,
  { sampleCount: 576, bitRates: MPEG2_BIT_RATES, sampleRates: [22050, 24000, 16000] },
  { sampleCount: 1152, bitRates: MPEG1_BIT_RATES, sampleRates: [44100, 48000, 32000] },
];

function getId3TagLength(bytes: Uint8Array, offset: number): number {
  const header = bytes.subarray(offset, offset + ID3_HEADER_BYTES);
  if (String.fromCharCode(...header.subarray(0, 3)) !== 'ID3') return 0;
  // The size field holds 7 bits in each of its 4 bytes.
  return ID3_HEADER_BYTES + header.subarray(6).reduce((size, byte) => (size << 7) | (byte & 0x7f), 0);
}

/** Returns the length in bytes of the Layer III frame at `offset`, or null if no frame header is there. */
function getFrameLength(bytes: Uint8Array, offset: number): number | null {
  if (bytes[offset] !== 0xff) return null;
  const formatByte = bytes[offset + 1] ?? 0;
  const rateByte = bytes[offset + 2] ?? 0;
  const isLayer3 = (formatByte & 0b1110_0110) === 0b1110_0010;
  const version = MPEG_VERSIONS[(formatByte >> 3) & 0b11];
  const bitRate = version?.bitRates[rateByte >> 4];
  const sampleRate = version?.sampleRates[(rateByte >> 2) & 0b11];
  if (!isLayer3 || !version || !bitRate || !sampleRate) return null;

  const paddingBytes = (rateByte >> 1) & 1;
  return Math.floor(((version.sampleCount / 8) * bitRate * 1000) / sampleRate) + paddingBytes;
}

function hasConsecutiveFrames(bytes: Uint8Array, startOffset: number): boolean {
  let offset = startOffset;
  for (let frameCount = 0; frameCount < REQUIRED_FRAME_COUNT; frameCount++) {
    const frameLength = getFrameLength(bytes, offset);
    if (frameLength === null) return false;
    offset += frameLength;
  }
  return offset <= bytes.length;
}

export function isMp3Audio(bytes: Uint8Array): boolean {
  let audioOffset = 0;
  while (getId3TagLength(bytes, audioOffset) > 0) audioOffset += getId3TagLength(bytes, audioOffset);

  for (let offset = audioOffset; offset <= audioOffset + MAX_LEADING_BYTES; offset++) {
    if (hasConsecutiveFrames(bytes, offset)) return true;
  }
  return false;
}
