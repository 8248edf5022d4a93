import { account, server, setNetwork } from './support/device';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import { queryClient } from '../src/controllers/queries';
import { userStorage } from '../src/repository/session';
import { startRuntime } from '../src/controllers/runtime';
import { beginSession, endSession } from '../src/controllers/session';
import { saveNoteText } from '../src/controllers/tasks/notes';
import { setTaskDone } from '../src/controllers/tasks/tasks';
import NoteList from '../src/pages/tasks/notes/NoteList';
import CalculatorSheet from '../src/pages/tasks/calculator/CalculatorSheet';
import MyTasksButton from '../src/pages/tasks/MyTasksButton';

const RENT = {
  id: 'rent',
  conversationId: 'shop',
  title: 'Pay the rent',
  assigneeId: 'amina',
  dueDate: '2027-03-05',
  timeZone: 'Africa/Nairobi',
  done: false,
};
const REMINDER = 'reminder/due:rent:2027-03-05';

const pass = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

const show = async (element) => {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>{element}</NavigationContainer>
    </QueryClientProvider>,
  );
  await pass();
};

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') });
  await startRuntime();
});

beforeEach(async () => {
  jest.clearAllMocks();
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  server.routes['GET /me/tasks'] = () => ({ tasks: [RENT], rounds: [] });
  setNetwork('wifi');
  await beginSession(account('amina'));
  await pass();
});

afterEach(async () => {
  await act(endSession);
});

test.each([
  ['ticking it offline', () => setTaskDone(RENT, true)],
  ['A1: signing out', endSession],
])('a task is scheduled for 08:00 in its chat’s zone, and %s takes that back', async (_, end) => {
  await show(<MyTasksButton />);
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: REMINDER },
    { timestamp: Date.parse('2027-03-05T05:00:00Z') },
  ]);

  notifee.getTriggerNotificationIds.mockResolvedValue([REMINDER]);
  act(() => setNetwork('none'));
  await act(end);
  await pass();
  expect(notifee.cancelTriggerNotifications).toHaveBeenLastCalledWith([REMINDER]);
});

test('a note typed offline travels as one edit, from the text that it started with', async () => {
  setNetwork('none');
  await pass();
  await saveNoteText({ id: 'list' }, 'Rice', 'Rice\nSa');
  await saveNoteText({ id: 'list' }, 'Rice\nSa', 'Rice\nSalt');
  setNetwork('wifi');
  await pass(5000);
  const edits = server.requests.filter(({ url }) => url === '/notes/list/edits');
  expect(edits).toMatchObject([{ body: { baseText: 'Rice', text: 'Rice\nSalt' } }]);
});

test('a note that I wrote in a chat opens offline after a restart, with the cache emptied', async () => {
  const note = { id: 'a1', conversationId: 'shop', ownerId: 'amina', text: 'Rice', rev: 4, updatedBy: { id: 'amina' } };
  server.routes['GET /notes?conversationId=shop'] = () => ({ items: [note], next: null });
  await show(<NoteList chat={{ id: 'shop' }} />);
  screen.unmount();

  queryClient.clear();
  await userStorage().cache.remove(...(await userStorage().cache.keys()));
  setNetwork('none');
  await show(<NoteList chat={{ id: 'shop' }} />);
  expect(screen.getByText('Rice')).toBeOnTheScreen();
});

test('the calculator goes on from a result, and inserts nothing for a broken sum', async () => {
  const insertText = jest.fn();
  await show(<CalculatorSheet insertText={insertText} onClose={() => {}} />);
  const press = (...names) => names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));

  press('Open bracket', '2', '0', '0', 'Insert result');
  expect(screen.getByText('The brackets don’t match.')).toBeTruthy();
  press('Close bracket', 'Equals', 'Plus', '1', '0', 'Percent', 'Insert working');
  expect(insertText.mock.calls).toEqual([['200 + 10% = 220']]);
});
