// A loopback stand-in for the recitation host. It serves files from RECITATION_DIR, and a soft tone for any other verse.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { isValidVerseReference } from '../Content/Quran/surahs';

const SAMPLE_RATE = 44_100;
const BIT_RATE_KBPS = 64;
const TONE_SECONDS = 1.2;
const TONE_AMPLITUDE = 2500;
// Consecutive verses alternate between two pitches, so that a verse change is audible.
const EVEN_VERSE_HZ = 330;
const ODD_VERSE_HZ = 294;

async function encodeTone(frequencyHz: number): Promise<Buffer> {
  // The package's CommonJS build exports nothing.
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const samples = Int16Array.from({ length: SAMPLE_RATE * TONE_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const envelope = Math.sin((Math.PI * seconds) / TONE_SECONDS) ** 2;
    return TONE_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
  const encoder = new Mp3Encoder(1, SAMPLE_RATE, BIT_RATE_KBPS);
  return Buffer.concat([Buffer.from(encoder.encodeBuffer(samples)), Buffer.from(encoder.flush())]);
}

async function startHost(port: number, recitationDirectory: string | undefined) {
  if (recitationDirectory && !existsSync(recitationDirectory)) {
    throw new Error(`RECITATION_DIR "${recitationDirectory}" does not exist.`);
  }
  const evenVerseTone = await encodeTone(EVEN_VERSE_HZ);
  const oddVerseTone = await encodeTone(ODD_VERSE_HZ);

  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const [, audioKey, surah, verse] = /^\/((\d{3})(\d{3})\.mp3)$/.exec(request.url ?? '') ?? [];
    if (!audioKey || !isValidVerseReference({ surah: Number(surah), verse: Number(verse) })) {
      response.writeHead(404).end();
      return;
    }

    const recordingPath = recitationDirectory && join(recitationDirectory, audioKey);
    const recording = recordingPath && existsSync(recordingPath) ? await readFile(recordingPath) : null;
    const body = recording ?? (Number(verse) % 2 === 0 ? evenVerseTone : oddVerseTone);
    response.writeHead(200, {
      'Content-Type': 'audio/mpeg',
      'Content-Length': body.length,
      // RecitationBadge reads this header.
      'X-Stand-In-Tone': String(recording === null),
      'Access-Control-Expose-Headers': 'X-Stand-In-Tone',
    });
    response.end(body);
  });
  server.listen(port, '127.0.0.1', () => console.log(`Stand-in recitation host: http://127.0.0.1:${port}`));
}

void startHost(Number(process.env.PORT), process.env.RECITATION_DIR);
