import { systemClock } from '../../helpers/clock';
import { SERVER_URL } from '../../helpers/settings';
import { currentCall, useCall } from '../../repository/call';
import { currentUser } from '../../repository/session';
import { socket } from '../socket';
import { createLink } from './link';
import { dispatch, SIGNAL } from './state';

// A browser would look for `localhost` over IPv6, where the demo's relay does not listen.
const serverHost = () => new URL(SERVER_URL).hostname.replace(/^localhost$/, '127.0.0.1');

const toIceServers = ({ urls, host, port, username, credential }) => [
  { urls: urls ?? [`turn:${host ?? serverHost()}:${port}?transport=udp`], username, credential },
];

const personIn = (seat) => currentCall()?.others.find((person) => person.seat === seat) ?? {};

const reportConnection = () => {
  const isConnected = Object.values(useCall.getState().links).some((link) => link.isConnected);
  dispatch({ type: isConnected ? 'connected' : 'disconnected', now: systemClock.elapsed() });
};

const setLinks = (change) => {
  useCall.setState(({ links }) => ({ links: change(links) }));
  reportConnection();
};

/** A link to each other person in the call. `device()` gives `{tracks, isSaving}`, and `relay()` the credentials. */
export const createMesh = ({ device, relay }) => {
  const linksBySeat = new Map();
  const each = (method) => () => linksBySeat.forEach(({ link }) => link[method]());

  const linkTo = ({ id, seat }) =>
    createLink({
      leads: currentUser().id < id,
      iceServers: () => toIceServers(relay()),
      outgoing: () => {
        const { tracks, isSaving } = device();
        return { tracks, peers: Math.max(1, linksBySeat.size), isSaving: isSaving || personIn(seat).isSaving };
      },
      expectsVideo: () => personIn(seat).hasCamera,
      describe: (fields) => {
        const call = currentCall();
        socket.send({ type: SIGNAL, action: 'describe', callId: call.id, seat: call.seat, to: id, ...fields });
      },
      show: (changes) => setLinks((links) => ({ ...links, [id]: { ...links[id], ...changes } })),
      count: (more) => useCall.setState(({ bytes }) => ({ bytes: bytes + more })),
    });

  const keepOnly = (people) => {
    for (const [seat, { id, link }] of linksBySeat) {
      if (people.some((person) => person.id === id && person.seat === seat)) continue;
      link.close();
      linksBySeat.delete(seat);
      setLinks(({ [id]: gone, ...links }) => links);
    }
  };

  return {
    tune: each('tune'),
    tick: each('tick'),
    close: () => keepOnly([]),
    take: (frame) => {
      const { id, link } = linksBySeat.get(frame.seat) ?? {};
      if (id === frame.from) link.take(frame);
    },
    follow: (others) => {
      keepOnly(others);
      each('hurry')();
      for (const person of others) {
        if (!linksBySeat.has(person.seat)) linksBySeat.set(person.seat, { id: person.id, link: linkTo(person) });
      }
      each('tune')();
    },
  };
};
