const SAMPLE_RATE = 8000;
const NOTE_FREQUENCIES = [262, 330, 392, 330, 294, 349, 440, 392];
const NOTE_SECONDS = 0.5;

function getAmplitude(seconds: number): number {
  const frequency = NOTE_FREQUENCIES[Math.floor(seconds / NOTE_SECONDS) % NOTE_FREQUENCIES.length];
  const envelope = 1 - (seconds % NOTE_SECONDS) / NOTE_SECONDS;
  return 6000 * envelope * Math.sin(2 * Math.PI * frequency * seconds);
}

/** Returns a mono 16-bit WAV file in which a melody substitutes for speech. */
export function createAudio(durationSeconds: number): Blob {
  const samples = new Int16Array(durationSeconds * SAMPLE_RATE).map((_, index) =>
    getAmplitude(index / SAMPLE_RATE),
  );
  const [pcmFormat, channelCount, bytesPerSample] = [1, 1, 2];
  const formatChunk = createChunk('fmt ', [
    Uint16Array.of(pcmFormat, channelCount),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * bytesPerSample),
    Uint16Array.of(bytesPerSample, bytesPerSample * 8),
  ]);
  return createChunk('RIFF', ['WAVE', formatChunk, createChunk('data', [samples])]);
}

function createChunk(id: string, parts: BlobPart[]): Blob {
  const content = new Blob(parts);
  return new Blob([id, Uint32Array.of(content.size), content]);
}
