import { CLEAR_LINK, judgeLink, videoEncoding } from '../../../../domain/calls/quality.js';
import { systemClock } from '../../helpers/clock';
import { reportCrash } from '../../helpers/crashes';
import { openConnection } from './connection';

const ANSWER_MS = 10_000;
/** Enough for a slow phone on a slow network. Starting over any sooner would keep it from ever finishing. */
const HANDSHAKE_MS = 20_000;
/** A drop often mends itself. */
const MEND_MS = 3000;
const STILLS_TO_STALL = 2;

/**
 * Keeps this device connected to one other person. Only one of the two (`leads`) ever offers, and after a drop it starts
 * over with a numbered attempt: so offers cannot cross, and a lost one needs no repair.
 */
export const createLink = ({ leads, iceServers, outgoing, expectsVideo, describe, show, count }) => {
  let connection;
  let attempt = 0;
  let retryAt = 0;
  let isAnswered = false;
  let quality = CLEAR_LINK;
  let stills = 0;
  let last;

  const retryIn = (ms) => (retryAt = systemClock.elapsed() + ms);

  const tune = () => {
    const { tracks, ...limits } = outgoing();
    connection
      ?.send(tracks, videoEncoding({ ...limits, isPaused: quality.isPoor || !tracks.video }))
      .catch(reportCrash);
  };

  const onState = (state) => {
    if (state === 'connected') retryIn(Infinity);
    if (state === 'disconnected') retryIn(MEND_MS);
    if (state === 'failed') retryIn(0);
    show({ isConnected: state === 'connected' });
  };

  const begin = (number) => {
    connection?.close();
    [attempt, isAnswered, stills, last] = [number, false, 0, { bytes: 0, frames: 0 }];
    retryIn(ANSWER_MS);
    show({ isConnected: false, isStalled: false, stream: null });
    connection = openConnection({
      iceServers: iceServers(),
      onDescription: (description) => describe({ attempt: number, description }),
      onState,
      onVideo: (stream) => show({ stream }),
    });
  };

  const offer = () => {
    begin(attempt + 1);
    connection.offer().catch(reportCrash);
  };

  const measure = async () => {
    const sample = await connection?.measure();
    if (!sample) return;
    count(Math.max(0, sample.bytes - last.bytes));
    quality = judgeLink(quality, sample);
    stills = sample.frames > last.frames || !expectsVideo() ? 0 : stills + 1;
    show({ isStalled: stills >= STILLS_TO_STALL, isPoor: quality.isPoor });
    last = sample;
    tune();
  };

  if (leads) offer();

  return {
    tune,
    take: ({ attempt: number, description }) => {
      const isAwaited = leads ? number === attempt && !isAnswered : number > attempt;
      if (!isAwaited || description.type !== (leads ? 'answer' : 'offer')) return;
      if (!leads) begin(number);
      isAnswered = true;
      retryIn(HANDSHAKE_MS);
      // A description that cannot be used is the other side's fault, and leads to another attempt.
      connection.take(description).then(tune, () => {});
    },
    /** A socket may have come back, so an offer that went unanswered was probably lost. */
    hurry: () => isAnswered || attempt === 1 || (retryAt = Math.min(retryAt, systemClock.elapsed() + MEND_MS)),
    tick: () => (leads && systemClock.elapsed() >= retryAt ? offer() : measure()),
    close: () => connection?.close(),
  };
};
