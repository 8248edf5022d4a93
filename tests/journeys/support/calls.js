import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { eventually } from '../../support/eventually.js';

const SAMPLE_MS = 250;

export const ALLOWED = { permissions: ['microphone', 'camera'] };

/** Runs in the page before the app, and keeps hold of the connections, tracks and tones that the app makes. */
export function watchMedia() {
  if (!navigator.mediaDevices) return;
  const media = (window.media = { connections: [], tracks: [], tones: [] });
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(Connection, settings) {
      media.connections.push(new Connection(...settings));
      return media.connections.at(-1);
    },
  });
  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    media.tracks.push(...stream.getTracks());
    return stream;
  };
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function () {
    media.tones.push(this);
    return play.call(this);
  };
}

/** What the browser itself says of each connection that is up. */
export const linksOf = (phone) =>
  phone.page.evaluate(() =>
    Promise.all(
      window.media.connections
        .filter(({ connectionState }) => connectionState === 'connected')
        .map(async (connection) => {
          const report = await connection.getStats();
          const find = (type, kind) => [...report.values()].find((stat) => stat.type === type && stat.kind === kind);
          const pair = report.get(find('transport').selectedCandidatePairId);
          const [local, remote] = [pair.localCandidateId, pair.remoteCandidateId].map((id) => report.get(id));
          return {
            id: local.id,
            route: [local.candidateType, remote.candidateType],
            relayUrl: local.url,
            audioBytes: find('inbound-rtp', 'audio')?.bytesReceived ?? 0,
            frames: find('inbound-rtp', 'video')?.framesDecoded ?? 0,
            width: find('inbound-rtp', 'video')?.frameWidth,
          };
        }),
    ),
  );

/** Waits until sound, and pictures if asked, are arriving from each of `peers` others through the relay. */
export function receives(phone, { peers = 1, video = false } = {}) {
  const first = new Map();
  const check = async () => {
    const links = await linksOf(phone);
    for (const link of links) if (!first.has(link.id)) first.set(link.id, link);
    assert.equal(links.length, peers);
    for (const { id, route, audioBytes, frames } of links) {
      assert.deepEqual(route, ['relay', 'relay']);
      assert.ok(audioBytes > first.get(id).audioBytes, 'No sound is arriving');
      if (video) assert.ok(frames > first.get(id).frames, 'No pictures are being decoded');
    }
    return links;
  };
  return eventually(() => pause(SAMPLE_MS).then(check), { giveUpAfterMs: 60_000 });
}

/** Runs in the page, and puts the phone on mobile data. */
export const joinCellular = () => Object.defineProperty(navigator.connection, 'type', { value: 'cellular' });

export const openDevices = (phone) =>
  phone.page.evaluate(() =>
    window.media.tracks.filter(({ readyState, enabled }) => readyState === 'live' && enabled).map(({ kind }) => kind),
  );

export const isSounding = (phone) =>
  phone.page.evaluate(() => window.media.tones.some(({ paused, currentTime }) => !paused && currentTime > 0));
