import { randomUUID } from 'node:crypto';
import { directChat, say } from '../../support/chat.js';
import { newPhone } from '../../support/client.js';
import { idsAt } from '../../support/moderation.js';
import { jpeg } from '../../support/pictures.js';
import { NAIROBI, sendCredential } from '../../support/services.js';
import {
  ANYONE,
  asking,
  codeSentTo,
  listing,
  MEMBERS,
  NO_ONE,
  on,
  orModerator,
  OWNER,
  sending,
  shared,
  SIGNED_IN,
  unblocked,
} from './people.js';

const picture = await jpeg({ width: 8, height: 8 });
export const uploadBy = (user, purpose) => user.upload(picture, { purpose });

async function chatPhoto({ owner, member }) {
  const photo = await uploadBy(owner, 'chat');
  await say(owner, await directChat(owner, member), '', { kind: 'image', mediaUrl: photo.url });
  return photo;
}

const credential = async ({ owner }) => ({ id: (await sendCredential(owner)).credentialUrls[0].split('/').pop() });

async function otherDevice({ server, owner }) {
  const before = await idsAt(owner, '/me/sessions');
  await server.signIn({ email: owner.email });
  return { id: (await idsAt(owner, '/me/sessions')).find((id) => !before.includes(id)) };
}

const outsider = shared(({ server }) => server.signIn());
const aboutOutsider = async (cast) => ({ userId: (await outsider(cast)).id });

async function alert({ owner }) {
  await owner.post('/notifications/test', { module: 'market' });
  return (await owner.get('/notifications')).items[0];
}

const anyId = () => ({ id: randomUUID(), body: {} });

export default {
  'the server and its places': {
    'GET /health': [ANYONE],
    'GET /ready': [ANYONE],
    'GET /openapi.json': [ANYONE],
    'GET /config': [ANYONE],
    'GET /wifi-zones': [SIGNED_IN, asking(NAIROBI)],
    'GET /places': [SIGNED_IN, asking({ q: 'Nairobi' })],
    'GET /places/nearby': [SIGNED_IN, asking(NAIROBI)],
  },

  media: {
    'POST /media': [unblocked(SIGNED_IN), () => ({ upload: [picture, { purpose: 'public' }] })],
    'GET /media/:id (public)': [ANYONE, on(({ owner }) => uploadBy(owner, 'public'))],
    'GET /media/:id (not yet sent)': [OWNER, on(({ owner }) => uploadBy(owner, 'chat'))],
    'GET /media/:id (in a chat)': [MEMBERS, on(chatPhoto)],
    'GET /media/:id (its thumbnail)': [MEMBERS, on(chatPhoto, { query: { size: 'thumb' } })],
    'GET /media/:id (a credential)': [orModerator(OWNER), on(credential)],
  },

  accounts: {
    'POST /auth/request-code': [ANYONE, () => ({ body: { phone: newPhone() } })],
    'POST /auth/verify': [ANYONE, async ({ server }) => ({ body: await codeSentTo(server, newPhone()) })],
    'GET /me': [SIGNED_IN],
    'PATCH /me': [SIGNED_IN, sending({ language: 'fr' })],
    'POST /me/roles': [unblocked(SIGNED_IN), sending({ role: 'farmer' })],
    'GET /me/export': [SIGNED_IN],
    'GET /me/sessions': [OWNER, listing(otherDevice)],
    'DELETE /me/sessions/:id': [
      OWNER,
      async (cast) => {
        const { id } = await otherDevice(cast);
        return { id, worked: async () => !(await idsAt(cast.owner, '/me/sessions')).includes(id) };
      },
    ],
    // The answer repeats the number that was asked for, which is why it is an outsider's.
    'POST /users/lookup': [
      unblocked(SIGNED_IN),
      async (cast) => ({ body: { phones: [(await outsider(cast)).phone] } }),
    ],
    'GET /users/:id': [SIGNED_IN, on(({ owner }) => owner)],
    'PUT /blocks/:userId': [SIGNED_IN, aboutOutsider],
    'DELETE /blocks/:userId': [SIGNED_IN, aboutOutsider],
    'GET /blocks': [
      OWNER,
      async ({ server, owner }) => {
        const { id } = await server.signIn();
        await owner.put(`/blocks/${id}`);
        return { shows: id };
      },
    ],
    // Each has a phone already, and an account keeps its first.
    'POST /me/phone': [
      NO_ONE,
      async ({ server }) => ({ body: await codeSentTo(server, newPhone()) }),
      Object.fromEntries(SIGNED_IN.map((person) => [person, 409])),
    ],
  },

  'signing out': { 'POST /auth/sign-out': [SIGNED_IN] },
  // Deleting it and signing up again would undo a block.
  'deleting an account': { 'DELETE /me': [unblocked(SIGNED_IN)] },

  notifications: {
    'POST /notifications/test': [SIGNED_IN, sending({ module: 'chat' })],
    'GET /notifications': [OWNER, listing(alert)],
    'GET /notifications/unread': [SIGNED_IN],
    'POST /notifications/read': [
      OWNER,
      async (cast) => {
        const { id } = await alert(cast);
        const worked = async () => (await cast.owner.get('/notifications')).items.find((it) => it.id === id).read;
        return { body: { ids: [id] }, worked };
      },
    ],
    'GET /notification-prefs': [SIGNED_IN],
    'PUT /notification-prefs/:module': [SIGNED_IN, () => ({ module: 'feed', body: { enabled: false } })],
    'GET /notification-settings': [SIGNED_IN],
    'PATCH /notification-settings': [SIGNED_IN, sending({ timeZone: 'Africa/Dakar' })],
    'PUT /notification-mutes/:id': [SIGNED_IN, anyId],
    'DELETE /notification-mutes/:id': [SIGNED_IN, anyId],
  },
};
