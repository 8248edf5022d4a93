const RATE = 8000;
const HEADER_BYTES = 44;

/** A thumb piano's tine: a quick attack, a long decay, and a brief inharmonic overtone. */
const pluck = (hertz, since) => {
  if (since < 0) return 0;
  const turn = 2 * Math.PI * hertz * since;
  const overtone = 0.3 * Math.sin(2.76 * turn) * Math.exp(-22 * since);
  return Math.min(1, since / 0.004) * (Math.sin(turn) * Math.exp(-5 * since) + overtone);
};

/** A pentatonic phrase, as `[step, hertz]`. */
const PHRASE = [0, 2, 3, 5, 7, 8, 10].map((step, at) => [step, [587, 784, 880, 1175, 988, 880, 784][at]]);
const STEP_SECONDS = 0.14;

const TONES = {
  ring: {
    seconds: 3,
    level: (time) => 0.5 * PHRASE.reduce((sum, [step, hertz]) => sum + pluck(hertz, time - step * STEP_SECONDS), 0),
  },
  // The 425 Hz tone of a telephone line.
  ringback: {
    seconds: 4,
    level: (time) => 0.2 * Math.max(0, Math.min(1, time * 50, (1 - time) * 50)) * Math.sin(2 * Math.PI * 425 * time),
  },
};

/** One round of `ring` or `ringback`, as the bytes of a WAV file. */
export const renderTone = (name) => {
  const { seconds, level } = TONES[name];
  const dataBytes = 2 * RATE * seconds;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  for (const [at, text] of Object.entries({ 0: 'RIFF', 8: 'WAVEfmt ', 36: 'data' })) {
    [...text].forEach((letter, index) => view.setUint8(Number(at) + index, letter.charCodeAt(0)));
  }
  // At 20 are PCM and one channel; at 32, two bytes and 16 bits a sample.
  const fields = { 4: bytes.length - 8, 16: 16, 20: 0x10001, 24: RATE, 28: 2 * RATE, 32: 0x100002, 40: dataBytes };
  for (const [at, value] of Object.entries(fields)) view.setUint32(Number(at), value, true);
  for (let sample = 0; sample < RATE * seconds; sample++) {
    view.setInt16(HEADER_BYTES + 2 * sample, Math.tanh(level(sample / RATE)) * 32_767, true);
  }
  return bytes;
};
