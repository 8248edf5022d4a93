import { withThinVoice } from '../../../../domain/calls/quality.js';
import { closeStream, playVoice, RTCPeerConnection, RTCRtpReceiver, streamOf } from '../../helpers/calls/webrtc';
import { createLimiter } from '../../helpers/limiter';

/** Every device has these two, and naming no others keeps descriptions short. */
const CODECS = { audio: /\/opus$/i, video: /\/(vp8|rtx)$/i };
/** After the first way to the relay is found, how long a device's other networks get. */
const MORE_CANDIDATES_MS = 150;
/** IP, UDP and the relay's channel header, which WebRTC does not count. */
const PACKET_OVERHEAD = 32;

const summarize = (report) => {
  const all = [...report.values()];
  const find = (type, kind) => all.find((stat) => stat.type === type && stat.kind === kind) ?? {};
  const pairs = all.filter(({ type }) => type === 'candidate-pair');
  const total = (field) => pairs.reduce((sum, pair) => sum + Number(pair[field] ?? 0), 0);
  const packets = total('packetsSent') + total('packetsReceived');
  return {
    bytes: total('bytesSent') + total('bytesReceived') + packets * PACKET_OVERHEAD,
    frames: find('inbound-rtp', 'video').framesDecoded ?? 0,
    loss: find('remote-inbound-rtp', 'audio').fractionLost,
    roundTripSeconds: pairs.find(({ nominated }) => nominated)?.currentRoundTripTime,
  };
};

/**
 * One attempt at reaching one person, through the relay only. It always carries both sound and picture, so turning the
 * camera on needs no new negotiation. A description travels whole, with its candidates.
 */
export const openConnection = ({ iceServers, onDescription, onState, onVideo }) => {
  const peer = new RTCPeerConnection({ iceServers, iceTransportPolicy: 'relay', bundlePolicy: 'max-bundle' });
  const inTurn = createLimiter(1);
  const stops = [];
  let isClosed = false;
  let gathering;
  let encodedAs;

  /** Steps run in order. One that fails because the connection has been closed under it is of no interest. */
  const step = (work) =>
    inTurn(async () => isClosed || work()).catch((error) => {
      if (!isClosed) throw error;
    });

  peer.addEventListener('connectionstatechange', () => isClosed || onState(peer.connectionState));
  peer.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate || isClosed) return;
    gathering ??= setTimeout(() => {
      const { type, sdp } = peer.localDescription;
      onDescription({ type, sdp });
    }, MORE_CANDIDATES_MS);
  });
  peer.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio') return stops.push(playVoice(track));
    const stream = streamOf(track);
    stops.push(() => closeStream(stream));
    onVideo(stream);
  });

  const offer = async () => {
    for (const [kind, wanted] of Object.entries(CODECS)) {
      const codecs = RTCRtpReceiver.getCapabilities(kind).codecs.filter(({ mimeType }) => wanted.test(mimeType));
      peer.addTransceiver(kind, { direction: 'sendrecv' }).setCodecPreferences?.(codecs);
    }
    await peer.setLocalDescription(await peer.createOffer());
  };

  const take = async ({ type, sdp }) => {
    await peer.setRemoteDescription({ type, sdp: withThinVoice(sdp) });
    if (type !== 'offer') return;
    for (const transceiver of peer.getTransceivers()) transceiver.direction = 'sendrecv';
    await peer.setLocalDescription(await peer.createAnswer());
  };

  const send = async (tracks, encoding) => {
    if (!peer.remoteDescription) return;
    const [{ sender: audio }, { sender: video }] = peer.getTransceivers();
    // The limit comes before the picture, so that not even the first frames are large.
    if (encodedAs !== JSON.stringify(encoding)) {
      const parameters = video.getParameters();
      Object.assign(parameters.encodings[0], encoding);
      await video.setParameters(parameters);
      encodedAs = JSON.stringify(encoding);
    }
    if (audio.track !== tracks.audio) await audio.replaceTrack(tracks.audio);
    if (video.track !== tracks.video) await video.replaceTrack(tracks.video);
  };

  return {
    offer: () => step(offer),
    take: (description) => step(() => take(description)),
    send: (tracks, encoding) => step(() => send(tracks, encoding)),
    /** Resolves to `{bytes, frames, loss, roundTripSeconds}`, or to nothing once closed. */
    measure: async () => {
      const report = await peer.getStats().catch(() => null);
      return report && !isClosed ? summarize(report) : undefined;
    },
    close: () => {
      isClosed = true;
      clearTimeout(gathering);
      stops.forEach((stop) => stop());
      peer.close();
    },
  };
};
