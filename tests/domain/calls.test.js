import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { advanceCall, isEngaged } from '../../domain/calls/machine.js';
import { CLEAR_LINK, isRelayOnly, judgeLink, videoEncoding, withThinVoice } from '../../domain/calls/quality.js';

const ME = { id: 'me', seat: 'mine' };
const AWA = { id: 'awa', name: 'Awa', seat: 'hers' };

const report = (rev, people, more) => ({
  type: 'report',
  userId: ME.id,
  report: { id: 'call', rev, people, caller: people[0] ?? ME, ...more },
});
const DIAL = { type: 'dial', details: { id: 'call', seat: ME.seat } };
const RING = report(1, [AWA], { isRinging: true });

const run = (events, from = null) => events.reduce(advanceCall, from);
const phases = (events) => events.map((_, at) => run(events.slice(0, at + 1))?.phase);

test('a call passes through its phases, and its timer runs from the first connection', () => {
  const events = [
    ...[DIAL, report(1, [ME]), report(2, [ME, AWA])],
    ...[{ type: 'connected', now: 5 }, { type: 'disconnected' }, { type: 'connected', now: 9 }],
    report(3, [], { outcome: 'completed' }),
  ];
  assert.deepEqual(phases(events), ['preparing', 'calling', 'connecting', 'active', 'reconnecting', 'active', 'ended']);
  assert.equal(run(events).since, 5);
});

test('ringing stops when another device answers, and a call follows its user to another device', () => {
  const elsewhere = { ...ME, seat: 'tablet' };
  assert.equal(run([RING, report(2, [AWA, elsewhere])]), null);
  const answered = [RING, { type: 'accept', seat: ME.seat }, report(2, [AWA, ME])];
  assert.equal(run([...answered, report(3, [AWA, elsewhere])]).reason, 'moved');
  assert.equal(run([...answered, report(3, [AWA])]).reason, 'lost');
});

test('someone who dials while being called is seated in the other call', () => {
  const events = [{ ...DIAL, details: { id: 'own', seat: ME.seat } }, RING, report(2, [AWA, ME])];
  assert.deepEqual(phases(events), ['preparing', 'preparing', 'connecting']);
  assert.equal(run(events).id, 'call');
});

test('reports that are late or repeated never bring back an ended call', () => {
  const reports = [report(1, [ME]), report(2, [ME, AWA]), report(3, [], { outcome: 'completed' })];
  const noise = fc.array(fc.constantFrom(...reports, { type: 'connected', now: 1 }, { type: 'disconnected' }));
  const property = fc.property(
    noise,
    noise,
    (before, after) => !isEngaged(run([DIAL, ...before, reports[2], ...after])),
  );
  fc.assert(property, { seed: 8 });
});

test('a thin voice is asked for in the audio section alone, wherever it lies', () => {
  const audio = ['m=audio 9 UDP 109', 'a=rtpmap:109 opus/48000/2', 'a=fmtp:109 stereo=1', 'a=rtcp-fb:109 transport-cc'];
  const video = ['m=video 9 UDP 96', 'a=rtcp-fb:96 transport-cc'];
  const thin = [
    ...audio.slice(0, 2),
    'a=fmtp:109 maxaveragebitrate=12000;usedtx=1;useinbandfec=1;stereo=0',
    'a=ptime:60',
  ];
  const sdp = (...sections) => ['v=0', ...sections.flat(), ''].join('\r\n');
  assert.equal(withThinVoice(sdp(audio, video)), sdp(thin, video));
  assert.equal(withThinVoice(sdp(video, audio)), sdp(video, thin));
  assert.equal(
    isRelayOnly(sdp('a=candidate:1 1 udp 1 192.0.2.1 9 typ relay', 'a=candidate:2 1 udp 1 ::1 9 typ host')),
    false,
  );
});

test('the more people there are, the less video each is sent', () => {
  const totals = [1, 2, 3].map((peers) => peers * videoEncoding({ peers, isSaving: true }).maxBitrate);
  assert.ok(totals[0] > totals[1] && totals[1] > totals[2] && totals[2] > 0);
});

test('one bad sample does not pause video, and one good one does not bring it back', () => {
  const [bad, slow, good] = [{ loss: 0.3 }, { roundTripSeconds: 3 }, {}];
  const isPoorAfter = (...samples) => samples.reduce(judgeLink, CLEAR_LINK).isPoor;
  assert.equal(isPoorAfter(bad, good, bad), false);
  assert.equal(isPoorAfter(bad, slow, good), true);
  assert.equal(isPoorAfter(bad, slow, ...Array(6).fill(good)), false);
});
