// Stands in for react-native-webrtc's classes. Its connections find a way to the relay at once, and carry nothing.
const SDP = 'v=0\r\nm=audio 9 UDP 111\r\na=rtpmap:111 opus/48000/2\r\n';

export const connections = [];
export const tracks = [];

const makeTrack = (kind, constraints) => ({ kind, constraints, enabled: true, stop: jest.fn(), release: jest.fn() });

export const mediaDevices = {
  enumerateDevices: async () => [{ facing: 'front' }, { facing: 'environment' }],
  getUserMedia: async (wanted) => {
    const opened = ['audio', 'video'].filter((kind) => wanted[kind]).map((kind) => makeTrack(kind, wanted[kind]));
    tracks.push(...opened);
    return { getTracks: () => opened };
  },
};

export class MediaStream {
  toURL = () => 'stream';
  release = () => {};
}

export const RTCView = 'RTCView';

export const RTCRtpReceiver = { getCapabilities: () => ({ codecs: [] }) };

const makeSender = () => ({
  track: null,
  encoding: {},
  getParameters: () => ({ encodings: [{}] }),
  async setParameters({ encodings }) {
    [this.encoding] = encodings;
  },
  async replaceTrack(track) {
    this.track = track;
  },
});

export class RTCPeerConnection {
  listeners = {};
  transceivers = [{ sender: makeSender() }, { sender: makeSender() }];
  stats = [];

  constructor(configuration) {
    this.configuration = configuration;
    connections.push(this);
  }

  addEventListener = (name, listener) => (this.listeners[name] = listener);
  addTransceiver = () => ({ setCodecPreferences: () => {} });
  getTransceivers = () => this.transceivers;
  createOffer = async () => ({ type: 'offer', sdp: SDP });
  createAnswer = async () => ({ type: 'answer', sdp: SDP });
  setRemoteDescription = async (description) => (this.remoteDescription = description);
  getStats = async () => new Map(this.stats.entries());
  close = () => (this.connectionState = 'closed');

  setLocalDescription = async (description) => {
    this.localDescription = description;
    this.listeners.icecandidate({ candidate: {} });
  };

  become = (state) => {
    this.connectionState = state;
    this.listeners.connectionstatechange();
  };
}
