// Our own emoji, stickers and GIFs. Ids travel in messages, so an id is never renamed or reused.
// The greetings are model-made; no native speaker has reviewed them.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const REGIONS = ['east', 'west', 'north', 'central', 'southern'];

/** `id: [home region, nearest Unicode emoji]`. In text an emoji is `:id:`; its name is the string `picker.emoji.<id>`. */
const EMOJI = {
  africa: [null, '🌍'],
  baobab: [null, '🌳'],
  calabash: [null, '🥣'],
  ankara: [null, '🧵'],
  mancala: [null, '🎲'],
  'mobile-money': [null, '📲'],
  cowrie: [null, '🐚'],
  okra: [null, '🥒'],
  matatu: ['east', '🚐'],
  boda: ['east', '🏍️'],
  ugali: ['east', '🍚'],
  jiko: ['east', '🔥'],
  jebena: ['east', '☕'],
  injera: ['east', '🥘'],
  beads: ['east', '📿'],
  dhow: ['east', '⛵'],
  jollof: ['west', '🍲'],
  kente: ['west', '🧣'],
  'talking-drum': ['west', '🥁'],
  gele: ['west', '👑'],
  suya: ['west', '🍢'],
  keke: ['west', '🚕'],
  kora: ['west', '🎸'],
  tagine: ['north', '🥘'],
  atay: ['north', '🍵'],
  fez: ['north', '🎩'],
  fanous: ['north', '🏮'],
  mortar: ['central', '🥣'],
  plantain: ['central', '🍌'],
  sapeur: ['central', '🕺'],
  pirogue: ['central', '🛶'],
  potjie: ['southern', '🍲'],
  mbira: ['southern', '🎹'],
  vuvuzela: ['southern', '🎺'],
  mokorotlo: ['southern', '👒'],
  isicholo: ['southern', '👑'],
};

/** `name: [lettering, meaning, countries that see it first?]`. The meaning is the string `picker.meanings.<meaning>`. */
const PACKS = {
  east: {
    mambo: ['Mambo!', 'hello'],
    poa: ['Poa sana', 'great'],
    asante: ['Asante sana', 'thanks'],
    karibu: ['Karibu chai', 'tea'],
    njiani: ['Niko njiani', 'coming'],
    pole: ['Pole sana', 'sorry'],
    hongera: ['Hongera!', 'congratulations'],
    nakupenda: ['Nakupenda', 'love'],
    polepole: ['Pole pole', 'slowly'],
    lala: ['Lala salama', 'night'],
    selam: ['Selam!', 'hello', 'ET ER'],
    webale: ['Webale nnyo', 'thanks', 'UG'],
    nimetuma: ['Nimetuma!', 'paid'],
  },
  west: {
    howfar: ['How far?', 'howAreYou'],
    wahala: ['No wahala', 'noProblem'],
    ese: ['Ẹ ṣé o!', 'thanks'],
    akwaaba: ['Akwaaba', 'welcome', 'GH'],
    chop: ['Come chop', 'eat'],
    abeg: ['Abeg', 'please'],
    oya: ['Oya!', 'letsGo'],
    come: ['I dey come', 'coming'],
    chale: ['Ei, chale!', 'shock', 'GH'],
    nangadef: ['Nanga def?', 'howAreYou', 'SN GM'],
    sannu: ['Sannu', 'hello', 'NE'],
    onditquoi: ['On dit quoi ?', 'howAreYou', 'CI BF ML GN TG BJ'],
    laff: ['Laff wan kill me', 'laughing'],
  },
  north: {
    salam: ['السلام عليكم', 'hello'],
    sabah: ['صباح الخير', 'morning'],
    shukran: ['شكراً', 'thanks'],
    mabrouk: ['مبروك', 'congratulations'],
    yalla: ['يلا بينا', 'letsGo', 'EG'],
    inshallah: ['إن شاء الله', 'godWilling'],
    maalesh: ['معلش', 'noProblem', 'EG SD'],
    habibi: ['حبيبي', 'love'],
    labas: ['لاباس؟', 'howAreYou', 'MA DZ TN MR'],
    bessaha: ['بالصحة', 'eat', 'MA DZ TN'],
    tesbah: ['تصبح على خير', 'night'],
    azul: ['Azul!', 'hello', 'MA DZ'],
    hahaha: ['ههههه', 'laughing'],
  },
  central: {
    mbote: ['Mbote !', 'hello'],
    matondo: ['Matondo', 'thanks'],
    sango: ['Sango nini ?', 'howAreYou'],
    malamu: ['Malamu', 'great'],
    ashia: ['Ashia', 'sorry', 'CM'],
    ensemble: ['On est ensemble', 'together', 'CM TD CF'],
    koya: ['Nazali koya', 'coming'],
    bolingo: ['Bolingo', 'love'],
    sape: ['Bien sapé !', 'stylish'],
    tobina: ['Tobina !', 'dance'],
    ekie: ['Ékié !', 'shock', 'CM'],
    mbolo: ['Mbolo !', 'hello', 'GA GQ'],
    fixe: ['Tá fixe!', 'great', 'AO ST'],
  },
  southern: {
    sawubona: ['Sawubona', 'hello'],
    dumela: ['Dumela', 'hello', 'BW LS'],
    sharp: ['Sharp sharp', 'great'],
    eish: ['Eish!', 'ohNo'],
    yebo: ['Yebo!', 'yes'],
    lekker: ['Lekker!', 'delicious'],
    ngiyabonga: ['Ngiyabonga', 'thanks'],
    haibo: ['Haibo!', 'shock'],
    nownow: ['Now now', 'coming'],
    halala: ['Halala!', 'congratulations'],
    mhoro: ['Mhoro!', 'hello', 'ZW'],
    zikomo: ['Zikomo', 'thanks', 'MW ZM'],
    laduma: ['Laduma!', 'goal'],
  },
};

export const CUSTOM_EMOJI = Object.entries(EMOJI).map(([id, [region]]) => ({ id, region }));

export const STICKERS = Object.entries(PACKS).flatMap(([region, pack]) =>
  Object.entries(pack).map(([name, [lettering, meaning, homes = '']]) => ({
    id: `${region}-${name}`,
    region,
    lettering,
    meaning,
    homes: homes.split(' '),
  })),
);

/** Each one's name is the string `picker.gifs.<id>`. */
export const GIFS = ['dance', 'laugh', 'wave', 'clap', 'drum', 'matatu', 'jollof', 'love', 'no', 'money'];

export const findSticker = (id) => STICKERS.find((sticker) => sticker.id === id);
export const isSticker = (id) => findSticker(id) !== undefined;
export const isGif = (id) => GIFS.includes(id);

export const shortcode = (id) => `:${id}:`;

const SHORTCODE = `:(${Object.keys(EMOJI).join('|')}):`;

/** Text in order as `{text}` and `{emoji: id}` parts. Anything else between colons stays text. */
export const splitEmojiText = (text) =>
  text.split(new RegExp(SHORTCODE)).flatMap((part, index) => {
    if (index % 2) return { emoji: part };
    return part ? { text: part } : [];
  });

/** For places that cannot draw pictures, such as notifications. */
export const plainEmojiText = (text) => text.replace(new RegExp(SHORTCODE, 'g'), (_, id) => EMOJI[id][1]);

/** What the picker's backspace leaves: one of our emoji goes whole, like any other character. */
export const dropLastCharacter = (text) => {
  const last = splitEmojiText(text).at(-1);
  if (!last) return text;
  return text.slice(0, -(last.emoji ? shortcode(last.emoji) : [...splitGraphemes(last.text)].at(-1)).length);
};
