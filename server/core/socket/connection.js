import { CORE_LIMITS } from '../../../domain/limits/core.js';
import { shorten, shortenText } from '../../../domain/short-frames.js';

const { socketBurst, socketFramesPerSecond, socketUnsentBytes } = CORE_LIMITS;

let lastId = 0;
const NODE_ID = crypto.randomUUID().slice(0, 8);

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

  constructor(socket) {
    this.socket = socket;
  }

  send(frame) {
    this.sendText(JSON.stringify(this.wantsShortFrames ? shorten(frame) : frame));
  }

  sendText(text) {
    // A client that has stopped reading must not fill our memory. It catches up when it returns.
    if (this.socket.bufferedAmount > socketUnsentBytes) return this.socket.terminate();
    this.socket.send(this.wantsShortFrames ? shortenText(text) : text);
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
