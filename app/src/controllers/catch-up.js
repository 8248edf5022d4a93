import { offlineError } from '../helpers/api-error';
import { outbox } from './outbox';
import { socket } from './socket';

// iOS gives a background task about 30 s.
const PING_MS = 4000;
const CONNECT_MS = 12_000;
const SEND_MS = 8000;

const steps = new Set();

/** `step()` fetches what a module missed. A background run lasts until every step has resolved. */
export const onCatchUp = (step) => void steps.add(step);

const until = (isDone, listen, ms) =>
  new Promise((resolve) => {
    const finish = () => {
      stop();
      clearTimeout(timer);
      resolve(isDone());
    };
    const timer = setTimeout(finish, ms);
    const stop = listen(() => isDone() && finish());
    if (isDone()) finish();
  });

const answersPing = () =>
  Promise.race([
    socket.request({ type: 'ping' }, 'pong').catch(() => false),
    new Promise((resolve) => setTimeout(resolve, PING_MS, false)),
  ]);

const isAllSent = () => !outbox.items().some(({ status }) => status === 'sending');

/** Connects now if need be, and rejects as offline if that takes too long. */
export const requireSocket = async () => {
  if (!socket.isReady()) socket.wake();
  if (!(await until(socket.isReady, (check) => socket.on('ready', check), CONNECT_MS))) throw offlineError();
};

/** Connects, fetches what was missed and sends what is waiting. */
export const catchUp = async () => {
  // A socket that slept with the app may look alive and be dead.
  if (socket.isReady() && !(await answersPing())) socket.reset();
  await requireSocket();
  await Promise.all([
    Promise.allSettled([...steps].map(async (step) => step())),
    until(isAllSent, (check) => outbox.on('change', check), SEND_MS),
  ]);
};
