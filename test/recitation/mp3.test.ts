// The detection of MP3 audio.
import fc from 'fast-check';
import { isMp3Audio } from '../../Rules/recitation/mp3';
import { createSilentMp3 } from '../standIns/fakeRecitationHost';

// The size field 0x01 0x00 0x00 is 16,384, as a tag with cover art might have.
const ID3_TAG = Buffer.concat([Buffer.from('ID3'), Buffer.from([4, 0, 0, 0, 1, 0, 0]), Buffer.alloc(16_384)]);

test.each([
  ['bare frames', createSilentMp3()],
  ['frames after an ID3 tag', Buffer.concat([ID3_TAG, createSilentMp3()])],
  ['frames after two ID3 tags', Buffer.concat([ID3_TAG, ID3_TAG, createSilentMp3()])],
  ['frames after a partial frame', createSilentMp3().subarray(40)],
])('accepts %s', (_, bytes) => {
  expect(isMp3Audio(bytes)).toBe(true);
});

test.each([
  ['an empty body', new Uint8Array()],
  ['an HTML page', Buffer.from('<!doctype html><title>Sign in to Wi-Fi</title>'.repeat(100))],
  ['an ID3 tag without frames', ID3_TAG],
  ['a single frame', createSilentMp3(1)],
])('rejects %s', (_, bytes) => {
  expect(isMp3Audio(bytes)).toBe(false);
});

test('rejects random bytes', () => {
  const property = fc.property(fc.uint8Array({ minLength: 2000, maxLength: 4000 }), (bytes) => {
    expect(isMp3Audio(bytes)).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
