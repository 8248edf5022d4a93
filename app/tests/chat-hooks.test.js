import { account, server, setNetwork } from './support/device';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { createElement } from 'react';
import { markRead, reactTo, sendMessage } from '../src/controllers/chat/actions';
import { saveDraft, useChats, useConversation, useTyping, useUnreadTotal } from '../src/controllers/chat/hooks';
import { useMessages, useMessageSearch } from '../src/controllers/chat/message-hooks';
import { useMediaUri } from '../src/controllers/media';
import { queryClient } from '../src/controllers/queries';
import { startRuntime } from '../src/controllers/runtime';
import { beginSession, endSession } from '../src/controllers/session';

const SENT_AT = '2027-03-05T09:00:00.000Z';
const wrapper = ({ children }) => createElement(QueryClientProvider, { client: queryClient }, children);
const pass = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
const show = (useHook) => renderHook(useHook, { wrapper }).result;

const message = (seq, fields) => ({
  ...{ id: `m${seq}`, conversationId: 'c1', senderId: 'ben', kind: 'text', body: `Text ${seq}` },
  ...{ seq, rev: seq, sentAt: SENT_AT, ...fields },
});

const summary = (id, fields) => ({
  ...{ id, type: 'direct', peer: { id: 'ben', name: 'Ben' }, lastMessageAt: SENT_AT, pinnedAt: null },
  ...{ lastSeq: 0, rev: 0, joinedSeq: 0, deliveredSeq: 0, readSeq: 0, unread: 0 },
  ...{ othersDeliveredSeq: 0, othersReadSeq: 0, ...fields },
});

const CHAT = summary('c1', { lastSeq: 3, rev: 3, readSeq: 1, deliveredSeq: 1, unread: 2, lastMessage: message(3) });

beforeAll(async () => {
  jest.useFakeTimers();
  await startRuntime();
});

beforeEach(async () => {
  setNetwork('wifi');
  const chats = [CHAT, summary('c2')];
  server.routes = {
    'GET /sync': () => ({ items: chats.splice(0), removedIds: [], cursor: 'now', next: null }),
    'GET /conversations/c1': () => CHAT,
    'GET /conversations/c1/messages': () => ({ items: [1, 2, 3].map((seq) => message(seq)), next: null, rev: 3 }),
  };
  await beginSession(account('amina'));
  await pass();
  server.requests = [];
});

afterEach(() => act(endSession));

test('the list hides an empty chat until it has a draft, and the badge follows reading', async () => {
  const screen = show(() => ({ ...useChats(), unread: useUnreadTotal(), ...useMessages('c1') }));
  await pass();
  expect([screen.current.chats.map(({ id }) => id), screen.current.unread]).toEqual([['c1'], 2]);
  act(() => markRead('c1'));
  act(() => saveDraft('c2', { text: 'Hab' }));
  expect([screen.current.chats.length, screen.current.unread, screen.current.firstUnreadId]).toEqual([2, 0, 'm2']);

  await act(endSession);
  expect([screen.current.chats, screen.current.messages]).toEqual([[], []]);
});

test('a new message ends its typing signal, can be searched for, and leaves the other rows untouched', async () => {
  const screen = show(() => ({ ...useMessages('c1'), typing: useTyping('c1'), found: useMessageSearch('c1', 'ete') }));
  await pass();
  const before = screen.current.messages;
  act(() => server.push({ type: 'typing', conversationId: 'c1', userId: 'ben', typing: true }));
  expect(screen.current.typing).toHaveLength(1);
  act(() => server.push({ type: 'message.new', ...message(4, { body: 'Cet été' }), alert: false }));
  await pass();
  expect([screen.current.typing, screen.current.found.results.map(({ id }) => id)]).toEqual([[], ['m4']]);
  before.forEach((row, at) => expect(screen.current.messages[at + 1]).toBe(row));
});

test('a photo and a reaction made offline show at once, and the sender never downloads their own photo', async () => {
  const screen = show(() => {
    const { messages } = useMessages('c1');
    useMediaUri(messages[0]?.mediaUrl, { isPrivate: true });
    return messages;
  });
  await pass();
  act(() => setNetwork('none'));
  act(server.dropSockets);
  disk.set('file:///camera/1.jpg', new Uint8Array(10));
  await act(() => reactTo(screen.current[0], '👍🏿'));
  await act(() => sendMessage('c1', { kind: 'image', uri: 'file:///camera/1.jpg', media: { width: 4, height: 3 } }));
  expect(screen.current[0]).toMatchObject({ status: 'sending', mediaUrl: expect.stringMatching(/^local:/) });
  expect(screen.current[1].reactions).toEqual([{ emoji: '👍🏿', count: 1 }]);

  server.routes['POST /media'] = () => ({ url: '/media/p1' });
  server.routes['PUT /messages/m3/reaction'] = () => message(3, { rev: 4, myReaction: '👍🏿' });
  server.frames['message.send'] = ({ id, kind, mediaUrl }) => {
    const stored = message(4, { id, kind, mediaUrl, senderId: 'amina', rev: 5 });
    return { type: 'message.status', id, status: 'sent', message: stored };
  };
  act(() => setNetwork('cellular'));
  await pass(5000);
  expect(screen.current).toHaveLength(4);
  expect(screen.current[0]).toMatchObject({ status: 'sent', seq: 4, mediaUrl: '/media/p1' });
  expect(server.requests.filter(({ url }) => url === '/media/p1')).toEqual([]);
});

test('a chat that the user is removed from says so', async () => {
  const screen = show(() => useConversation('c1'));
  await pass();
  expect(screen.current.data.peer.name).toBe('Ben');
  server.routes['GET /sync'] = () => ({ items: [], removedIds: ['c1'], cursor: 'later', next: null });
  act(() => server.push({ type: 'changed', module: 'chat', id: 'c1' }));
  await pass();
  expect([screen.current.data, screen.current.error.code]).toEqual([undefined, 'not_a_member']);
});
