const VOICE = 'maxaveragebitrate=12000;usedtx=1;useinbandfec=1;stereo=0';
const PACKET_MS = 60;

/** What one voice takes on the wire while its owner speaks, with headers and keep-alives. */
const VOICE_BITS = 26_000;
/** For all that a device sends. The saving figure keeps a minute under 1.5 MB with headers and key frames. */
const TOTAL_BITS = { saving: 170_000, ample: 700_000 };

const POOR = { loss: 0.1, roundTripSeconds: 1.5 };
const POOR_SAMPLES_TO_PAUSE = 2;
const GOOD_SAMPLES_TO_RESUME = 6;

export const CAMERA = { width: 640, height: 480, frameRate: 24 };

/**
 * Rewrites the other side's description to ask for a thin voice, which is what sets our own encoder. Congestion reports
 * and header extensions go too: they would cost a third as much as the speech, whose rate is fixed anyway.
 */
export const withThinVoice = (sdp) =>
  sdp.replace(/^m=audio[^]*?(?=^m=|$(?![^]))/m, (section) => {
    const opus = /^a=rtpmap:(\d+) opus\//im.exec(section)?.[1];
    if (!opus) return section;
    const unwanted = new RegExp(
      `^a=(fmtp:${opus} |ptime:|maxptime:|rtcp-fb:|extmap:\\d+ .*(transport-wide|send-time))`,
    );
    const kept = section.split(/\r?\n/).filter((line) => line && !unwanted.test(line));
    return [...kept, `a=fmtp:${opus} ${VOICE}`, `a=ptime:${PACKET_MS}`, ''].join('\r\n');
  });

/** How to encode the camera for one of `peers` others. `isSaving` holds if either end is saving data. */
export function videoEncoding({ peers, isSaving, isPaused }) {
  const maxBitrate = Math.floor(TOTAL_BITS[isSaving ? 'saving' : 'ample'] / peers - VOICE_BITS);
  const scaleResolutionDownBy = (isSaving ? 2 : 1) * (peers > 1 ? 2 : 1);
  return { active: !isPaused, maxBitrate, maxFramerate: isSaving ? 12 : CAMERA.frameRate, scaleResolutionDownBy };
}

export const CLEAR_LINK = { isPoor: false, streak: 0 };

/** A link turns poor quickly and recovers slowly, so that video does not flicker on and off. */
export function judgeLink({ isPoor, streak }, { loss = 0, roundTripSeconds = 0 }) {
  const looksPoor = loss > POOR.loss || roundTripSeconds > POOR.roundTripSeconds;
  if (looksPoor === isPoor) return { isPoor, streak: 0 };
  const hasTurned = streak + 1 >= (isPoor ? GOOD_SAMPLES_TO_RESUME : POOR_SAMPLES_TO_PAUSE);
  return hasTurned ? { isPoor: looksPoor, streak: 0 } : { isPoor, streak: streak + 1 };
}

/** Whether a description names no address but the relay's. */
export const isRelayOnly = (sdp) => (sdp.match(/^a=candidate:.*/gm) ?? []).every((line) => / typ relay\b/.test(line));
