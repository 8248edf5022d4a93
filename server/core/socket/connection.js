import { CORE_LIMITS } from '../../../domain/limits/core.js';
import { shorten } from '../../../domain/short-frames.js';

const { socketBurst, socketFramesPerSecond, socketUnsentBytes } = CORE_LIMITS;

let lastId = 0;
const NODE_ID = crypto.randomUUID().slice(0, 8);

const MOST_HELD_BYTES = 64 * 1024;
const held = [];

// The frames that one turn of the event loop has for a device go in one system call, and one packet.
function holdUntilNextTurn(stream) {
  if (stream.writableLength > MOST_HELD_BYTES) stream.uncork();
  if (stream.writableCorked) return;
  stream.cork();
  if (held.push(stream) === 1) setImmediate(() => held.splice(0).forEach((each) => each.uncork()));
}

/** One device's socket. `user` and `sessionId` are set once it has signed in. */
export class Connection {
  id = `${NODE_ID}-${++lastId}`;
  user;
  sessionId;
  tokenHash;
  /** Set while the session is being looked up; frames wait for it. */
  identifying;
  wantsShortFrames = false;
  heardAt = Date.now();
  #allowance = socketBurst;
  #stream;

  /** `stream` is the TCP socket under the WebSocket. */
  constructor(socket, stream) {
    this.socket = socket;
    this.#stream = stream;
  }

  send(frame) {
    this.sendText(this.encode(frame));
  }

  encode(frame) {
    return JSON.stringify(this.wantsShortFrames ? shorten(frame) : frame);
  }

  sendText(text) {
    // A client that has stopped reading must not fill our memory. It catches up when it returns.
    if (this.socket.bufferedAmount > socketUnsentBytes) return this.socket.terminate();
    holdUntilNextTurn(this.#stream);
    this.socket.send(text);
  }

  /** Notes that a frame came, and says whether it is within the rate. */
  admitFrame() {
    const now = Date.now();
    const earned = (Math.max(0, now - this.heardAt) / 1000) * socketFramesPerSecond;
    this.heardAt = now;
    this.#allowance = Math.min(socketBurst, this.#allowance + earned);
    if (this.#allowance < 1) return false;
    this.#allowance -= 1;
    return true;
  }
}
