import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { AccessibilityInfo, Platform } from 'react-native';
import { GIFS, STICKERS } from '../../../domain/expressions.js';
import { gifPicture, stickerPicture } from '../../../domain/pictures.js';
import { starterList } from '../../../domain/starter.js';
import { categories } from '../../../content/emoji/en.json';
import EmojiText from '../../src/components/picker/EmojiText';
import Gif from '../../src/components/picker/Gif';
import Picker from '../../src/components/picker/Picker';
import { emojiSections, itemsById } from '../../src/components/picker/sections';
import Sticker from '../../src/components/picker/Sticker';
import { setLanguage, t } from '../../src/helpers/i18n';
import { bundledPicture } from '../../src/helpers/pictures';
import { usePickerStore } from '../../src/repository/picker';

const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
const show = async (element) => {
  render(<QueryClientProvider client={client}>{element}</QueryClientProvider>);
  await act(async () => {});
};
const open = async (country = 'KE') => {
  const calls = { onEmoji: jest.fn(), onSend: jest.fn(), onBackspace: jest.fn() };
  await show(<Picker country={country} {...calls} />);
  await screen.findAllByRole('tab');
  return calls;
};
const press = (role, name) => act(async () => fireEvent.press(screen.getAllByRole(role, { name })[0]));
const search = async (words) => {
  await press('button', t('picker.search'));
  fireEvent.changeText(screen.getByPlaceholderText(t('picker.search')), words);
};
const buttonNames = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
const firstEmoji = () => buttonNames().slice(buttonNames().indexOf('Delete the last character') + 1);

beforeEach(() => usePickerStore.setState(usePickerStore.getInitialState()));
afterEach(async () => {
  await act(() => setLanguage('en'));
  jest.restoreAllMocks();
});

test("opens on the user's flag and region, and draws only a window of the list", async () => {
  const { onEmoji, onBackspace } = await open('NG');
  expect(firstEmoji().slice(0, 2)).toEqual(['Nigeria', 'Pot of jollof rice']);
  expect(firstEmoji().length).toBeLessThan(200);
  await press('button', 'Pot of jollof rice');
  await press('button', 'Delete the last character');
  expect(onEmoji).toHaveBeenCalledWith(':jollof:');
  expect(onBackspace).toHaveBeenCalledTimes(1);
});

test('a tone takes one tap, and it and the last picks are there next time', async () => {
  const { onEmoji } = await open();
  await press('radio', 'Dark skin');
  await search('thumbs up');
  await press('button', 'thumbs up');
  expect(onEmoji).toHaveBeenCalledWith('👍🏿');

  await open();
  expect(screen.getByRole('radio', { name: 'Dark skin' })).toBeChecked();
  expect(firstEmoji()[0]).toBe('thumbs up');
});

test('searches ours and Unicode’s in French, and says when nothing matches', async () => {
  await setLanguage('fr');
  await open('SN');
  await search('pagne');
  expect(buttonNames()).toEqual(expect.arrayContaining(['Pagne wax', 'Pagne kente']));
  fireEvent.changeText(screen.getByPlaceholderText('Chercher un emoji'), 'chevre');
  expect(buttonNames()).toContain('chèvre');
  fireEvent.changeText(screen.getByPlaceholderText('Chercher un emoji'), 'zzzqx');
  expect(screen.getByText(/Aucun emoji/)).toBeOnTheScreen();
});

test("sends stickers, the country's own first, and GIFs; filters are not ready", async () => {
  const { onSend } = await open('SN');
  await press('tab', 'Stickers');
  expect(buttonNames().find((name) => name?.startsWith('Sticker'))).toBe('Sticker: Nanga def? (how are you)');
  await press('button', /Nanga def/);
  await press('tab', 'GIFs');
  await press('button', 'GIF: dancing');
  expect(onSend.mock.calls).toEqual([[{ kind: 'sticker', body: 'west-nangadef' }], [{ kind: 'gif', body: 'dance' }]]);
  expect(screen.getByRole('button', { name: /Coming soon/ })).toBeDisabled();
});

test('an old Android is not offered emoji that it cannot draw', () => {
  const offers = (level, emoji) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    return itemsById(emojiSections(categories, 'KE', t)).has(emoji);
  };
  expect([offers(28, '🥳'), offers(24, '😂')]).toEqual([true, true]);
  expect(offers(26, '🥳')).toBe(Platform.OS !== 'android');
});

test('text, stickers and GIFs have names, also when the id is unknown', async () => {
  await show(
    <>
      <EmojiText text="Lunch :jollof: at 12:30:00" />
      <Sticker id="north-shukran" />
      <Sticker id="next-year" />
      <Gif id="no" />
    </>,
  );
  expect(screen.getByText(/Lunch\s+at 12:30:00/)).toBeOnTheScreen();
  for (const name of [
    'Pot of jollof rice',
    /^Sticker: \W*شكراً\W* \(thank you\)$/,
    'Sticker',
    'GIF: grandmother says no',
  ]) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});

test('a GIF stands still under reduced motion', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
  await show(<Gif id="dance" />);
  expect(screen.UNSAFE_getByProps({ url: '/pictures/gifs/dance-still.webp' })).toBeDefined();
});

test('stickers, GIFs and produce come from the app itself, not the network', async () => {
  const paths = [
    ...STICKERS.map(({ id }) => stickerPicture(id)),
    ...GIFS.map(gifPicture),
    ...starterList('KE', 'en').map(({ picture }) => picture),
  ];
  expect(paths.filter((path) => !bundledPicture(path))).toEqual([]);
  expect(bundledPicture('/media/123')).toBeNull();
  await show(<Sticker id="east-mambo" />);
  expect(JSON.stringify(screen.getByLabelText(/Mambo/).props.source)).not.toContain('http');
});
