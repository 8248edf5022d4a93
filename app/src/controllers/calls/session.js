import { isSeated } from '../../../../domain/calls/machine.js';
import { CALL_LIMITS } from '../../../../domain/limits/calls.js';
import { hasHeadset, holdCallSound, ringBack, setSpeaker } from '../../helpers/calls/sound';
import { onLeavingApp, openPermissionSettings } from '../../helpers/calls/webrtc';
import { systemClock } from '../../helpers/clock';
import { reportCrash } from '../../helpers/crashes';
import { createLimiter } from '../../helpers/limiter';
import { currentCall, useCall } from '../../repository/call';
import { useConnection } from '../../repository/connection';
import { isSavingData } from '../../repository/device-settings';
import { requireSocket } from '../catch-up';
import { socket } from '../socket';
import { createDevices } from './devices';
import { createMesh } from './mesh';
import { ask, endCall, leave, SIGNAL, takeReport } from './state';

const TICK_MS = 2000;
const PATIENCE_MS = CALL_LIMITS.silenceSeconds * 1000;
const RENEW_CREDENTIALS_MS = (CALL_LIMITS.credentialSeconds * 1000) / 2;

const every = (ms, run) => {
  const timer = setInterval(run, ms);
  return () => clearInterval(timer);
};

const offerSettings = (error) => {
  throw Object.assign(error, { openSettings: /_refused$/.test(error.code) && openPermissionSettings });
};

/** Everything that runs while this device is in a call. It closes itself as soon as `isWanted()` stops holding. */
export const createSession = (isWanted) => {
  const { seat } = currentCall();
  const devices = createDevices();
  const inTurn = createLimiter(1);
  let relay, admittedAt, heardAt, stopRingback;
  let phaseAt = systemClock.elapsed();
  const mesh = createMesh({ device: () => ({ tracks: devices.tracks, isSaving: isSavingData() }), relay: () => relay });
  const stops = [devices.close, mesh.close, () => stopRingback?.()];

  /** Takes or keeps our seat, and tells the others how our microphone and camera stand. */
  const sit = async (action) => {
    const { id: callId, conversationId } = currentCall();
    const device = { isMuted: useCall.getState().isMuted, hasCamera: Boolean(devices.tracks.video) };
    const reply = await ask(action, { callId, conversationId, seat, ...device, isSaving: isSavingData() });
    // The user may have hung up while this was on its way.
    if (!isWanted()) return reply.relay && leave({ callId: reply.report.id, seat });
    relay = reply.relay;
    admittedAt = heardAt = systemClock.elapsed();
    takeReport(reply.report);
    if (isWanted()) mesh.follow(currentCall().others);
  };

  const beat = async (hasChanged) => {
    if (!isWanted()) return;
    const { rev } = await ask('alive', { callId: currentCall().id, seat });
    heardAt = systemClock.elapsed();
    if (!isWanted()) return;
    if (hasChanged || rev !== currentCall().rev || heardAt - admittedAt > RENEW_CREDENTIALS_MS) await sit('join');
  };

  /** If it fails for want of a connection, it runs again when the socket returns. */
  const keepUp = (hasChanged) =>
    relay && beat(hasChanged).catch((error) => error.permanent && isWanted() && endCall('lost'));

  const tick = () => {
    const { phase } = currentCall();
    const waitedMs = systemClock.elapsed() - (phase === 'calling' ? heardAt : phaseAt);
    if (phase !== 'active' && waitedMs > PATIENCE_MS) endCall(phase === 'connecting' ? 'failed' : 'lost');
    else mesh.tick();
  };

  const unsubscribe = useCall.subscribe(({ call }, { call: before }) => {
    if (!isWanted()) {
      unsubscribe();
      return stops.reverse().forEach((stop) => stop());
    }
    if (call.phase !== before.phase) {
      phaseAt = systemClock.elapsed();
      stopRingback?.();
      stopRingback = call.phase === 'calling' ? ringBack() : null;
    }
    if (relay && isSeated(call) && call.others !== before.others) mesh.follow(call.others);
  });

  const routeSound = (isSpeakerOn) => {
    setSpeaker(isSpeakerOn);
    useCall.setState({ isSpeakerOn });
  };

  /** Nobody holds a phone to their ear to be seen. */
  const suitSoundToCamera = async () => devices.tracks.video && !(await hasHeadset()) && isWanted() && routeSound(true);

  const applyMute = () => devices.tracks.audio && (devices.tracks.audio.enabled = !useCall.getState().isMuted);

  const changeCamera = (change) =>
    inTurn(async () => {
      if (!isWanted()) return;
      await change().catch((cameraError) => useCall.setState({ cameraError }));
      mesh.tune();
      keepUp(true);
    }).catch(reportCrash);

  return {
    /** Nobody is rung, and no call is answered, until the microphone is open. */
    open: async (action, withCamera) => {
      await inTurn(() => devices.open({ microphone: true, facing: withCamera && 'user' })).catch(offerSettings);
      if (!isWanted()) return;
      applyMute();
      stops.push(
        holdCallSound(),
        onLeavingApp(() => endCall('completed')),
        socket.on(SIGNAL, (frame) => frame.action === 'describe' && mesh.take(frame)),
      );
      routeSound(useCall.getState().isSpeakerOn);
      await suitSoundToCamera();
      // A phone that has just woken to answer may still be reconnecting.
      await requireSocket();
      if (isWanted()) await sit(action);
      if (!isWanted()) return;
      stops.push(
        every(TICK_MS, tick),
        every(CALL_LIMITS.heartbeatSeconds * 1000, () => keepUp(false)),
        socket.on('ready', () => keepUp(true)),
        useConnection.subscribe((now, before) => now.cellular !== before.cellular && keepUp(true)),
      );
    },
    toggleMute: () => {
      useCall.setState(({ isMuted }) => ({ isMuted: !isMuted }));
      applyMute();
      keepUp(true);
    },
    toggleSpeaker: () => routeSound(!useCall.getState().isSpeakerOn),
    toggleCamera: () =>
      changeCamera(async () => {
        if (devices.tracks.video) return devices.closeCamera();
        await devices.open({ facing: useCall.getState().facing });
        await suitSoundToCamera();
      }),
    flipCamera: () =>
      changeCamera(() => devices.open({ facing: useCall.getState().facing === 'user' ? 'environment' : 'user' })),
  };
};
