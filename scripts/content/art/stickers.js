// Each sticker as [colour of its lettering, drawing], on a 200 by 200 page whose foot is left for the lettering.
import { CAST } from './cast.js';
import { EMOJI, JOLLOF_POT, TEA_GLASS } from './emoji.js';
import { drop } from './face.js';
import { head, person } from './person.js';
import { produce } from './produce.js';
import {
  confetti,
  disc,
  faceOn,
  flicks,
  heart,
  note,
  phone,
  prop,
  question,
  snore,
  sparkle,
  sunburst,
} from './props.js';
import { at, both, box, dot, fill, flip, inside, line, oval, shape, times, turn } from './svg.js';
import { KENTE, wax, zigzag } from './textiles.js';
import { minibus, motorbike, PIROGUE, speedLines } from './vehicles.js';
import { acacia, steam, WARES } from './wares.js';

const [RED, ORANGE, GREEN, TEAL, BLUE, PURPLE, PINK] = [
  '#d81f2e',
  '#e2560f',
  '#0a8044',
  '#0b7674',
  '#1747a6',
  '#6a2c91',
  '#d81b74',
];

// The figure is cut off behind the lettering, and lowered a little to leave room for hats.
const bust = (name, mood, arms, options) =>
  inside('M-50-50h300v216H-50z', at(8, 16, 0.92, person(CAST[name], mood, { arms, ...options })));
const whole = (name, mood, arms, legs, lean, options) =>
  turn(lean, 100, 110, at(37, 12, 0.63, person(CAST[name], mood, { arms, legs, ...options })));
const pair = (left, right) => [at(-15, 43, 0.74, left), at(67, 43, 0.74, right)];
const riders = (...names) => names.map((name) => head(CAST[name], 'beaming'));
const driving = (vehicle) => [speedLines(8, 78), prop(vehicle, 110, 88, 156, -7)];

const tortoise = [
  line('#7fb542', 20, 'M52 128v18M110 128v18M128 120l22-22'),
  shape('#8a4b22', 'M22 130C18 44 138 44 134 130z', at(20, 40, 1.2, KENTE)),
  box('#6d3a22', 16, 122, 124, 13, 6.5),
  dot('#93c94f', 156, 84, 29),
  faceOn('calm', 156, 80, 0.68),
];
const sleeper = [
  dot('#27348b', 100, 90, 74),
  prop('crescent-moon', 52, 50, 34),
  oval('#dfe9f5', 96, 112, 62, 28),
  at(92, 98, 0.92, turn(-18, 0, 0, head(CAST.wanjiku, 'calm'))),
  inside('M26 166q0-42 74-38t74 38z', at(24, 100, 1.52, wax('#e8392b', '#fcd53f', '#fff'))),
  snore(142, 68),
];
const sun = [
  times(12, (i) => turn(i * 30, 100, 84, fill('#f58a1f', 'M88 40l12-30l12 30z'))),
  dot('#fcc93a', 100, 84, 50),
  faceOn('beaming', 100, 78, 1.15),
  fill('#d9a04e', 'M12 160l42-58l42 58zM108 160l40-46l40 46z'),
  fill('#b97c30', 'M54 102l42 58H64zM148 114l40 46h-32z'),
];
const moon = [
  dot('#27348b', 100, 88, 76),
  dot('#ffe27a', 88, 86, 50),
  faceOn('calm', 86, 82, 1.05),
  sparkle(146, 42, 0.9),
  sparkle(48, 40, 0.6),
  prop(EMOJI.fanous, 152, 114, 72, 8),
];
const lion = [
  times(14, (i) => turn((i * 360) / 14, 100, 86, oval(i % 2 ? '#a5482b' : '#c9692f', 100, 36, 18, 24))),
  both(100, dot('#f2b24e', 136, 48, 13), dot('#a5482b', 136, 49, 6)),
  dot('#f2b24e', 100, 88, 48),
  oval('#ffe9c0', 100, 110, 27, 22),
  faceOn('wink', 100, 82, 1.3),
  fill('#5b3426', 'M91 88h18l-9 10z'),
];
const parrot = [
  fill('#e8392b', 'M80 124l-42 34l36 2l26-22z'),
  times(4, (i) => turn(-38 - i * 17, 80, 100, oval(i % 2 ? '#7d8790' : '#66717b', 80, 66, 10, 34))),
  oval('#9aa5ae', 102, 112, 35, 42),
  oval('#c9d1d7', 110, 120, 21, 28),
  dot('#9aa5ae', 108, 56, 35),
  oval('#fff', 118, 52, 18, 16),
  dot('#fcd53f', 117, 50, 9),
  dot('#1f110b', 118, 50, 5.5),
  dot('#fff', 120, 48, 1.8),
  fill('#33414a', 'M132 48c24-6 34 16 24 34q-6-14-26-14zM130 70l18 8q-12 12-22 0z'),
  flicks(160, 66, 70),
];
const onHead = (load) => at(-40, -108, 0.8, load);
const fruitBasin = [
  ['pineapple', 0, 18],
  ['watermelon', 50, 26],
  ['mango', 26, 26],
]
  .map(([key, x, y]) => at(x, y, 1.5, produce(key)))
  .concat(fill('#2f9bdb', 'M-4 60h108q-8 28-30 28H26Q4 88-4 60'), zigzag(['#fff'], 15, 66, 10, 7));

export const STICKER_ART = {
  'east-mambo': [ORANGE, [bust('otieno', 'happy', ['hip', 'wave'], { tilt: -7 }), flicks(162, 70, 20)]],
  'east-poa': [GREEN, [lion, sparkle(174, 36), sparkle(24, 122, 0.8)]],
  'east-asante': [
    RED,
    [
      disc('#ffe3a8'),
      at(40, 128, 1, acacia('#7d9a3a')),
      bust('naserian', 'warm', ['pray'], { tilt: 6 }),
      heart(160, 52, 1.1),
    ],
  ],
  'east-karibu': [TEAL, [bust('mzee', 'beaming', ['chest', 'hold']), prop(WARES.chai, 162, 102, 60)]],
  'east-njiani': [
    PURPLE,
    driving(minibus('#7b35b5', ['#e8392b', '#f9a933', '#0a8d4e'], 20, riders('wanjiku', 'mzee', 'otieno'))),
  ],
  'east-pole': [BLUE, [bust('wanjiku', 'sorry', ['chest', 'hold'], { tilt: -9 }), prop('hibiscus', 166, 104, 44)]],
  'east-hongera': [PINK, [confetti, whole('naserian', 'joy', ['high'], ['bent', 'lift'], -5)]],
  'east-nakupenda': [
    RED,
    [
      pair(
        bust('wanjiku', 'love', ['hip', 'chest'], { tilt: 12 }),
        bust('otieno', 'beaming', ['down', 'hip'], { tilt: -12 }),
      ),
      heart(102, 36, 2),
      heart(62, 26, 0.8),
      heart(142, 24, 0.9),
    ],
  ],
  'east-polepole': [GREEN, tortoise],
  'east-lala': [BLUE, sleeper],
  'east-selam': [GREEN, [bust('selam', 'happy', ['wave', 'hold']), prop(EMOJI.jebena, 166, 104, 56)]],
  'east-webale': [
    ORANGE,
    [
      prop(at(0, 0, 3.1, produce('matoke')), 162, 96, 72, 12),
      at(-10, 0, 1, bust('wanjiku', 'joy', ['chest', 'hold'])),
      sparkle(26, 62),
    ],
  ],
  'east-nimetuma': [GREEN, [bust('otieno', 'wink', ['thumb', 'hold']), prop(EMOJI['mobile-money'], 166, 98, 58, 8)]],

  'west-howfar': [GREEN, [bust('kofi', 'curious', ['shrug'], { tilt: 8 }), question(30, 62, ORANGE)]],
  'west-wahala': [
    BLUE,
    [disc('#ffe3a8'), prop('palm-tree', 40, 72, 62), bust('tunde', 'cool', ['hip', 'peace'], { tilt: -6 })],
  ],
  'west-ese': [PINK, [bust('folake', 'beaming', ['pray'], { tilt: -5 }), sparkle(28, 96), sparkle(172, 90, 1.2)]],
  'west-akwaaba': [GREEN, [sunburst('#ffd968'), bust('ama', 'happy', ['shrug'])]],
  'west-chop': [
    RED,
    [
      steam('#b4bcc2', 100, 34),
      prop(JOLLOF_POT, 100, 84, 156),
      faceOn('tasty', 98, 112, 0.95),
      prop('poultry-leg', 146, 52, 46, 170),
    ],
  ],
  'west-abeg': [PURPLE, [bust('tunde', 'pleading', ['pray'], { tilt: 10 }), drop(152, 54, -20)]],
  'west-oya': [
    ORANGE,
    [
      speedLines(22, 70),
      whole('ama', 'happy', ['hip', 'cheer'], ['tuck', 'lift'], 14),
      prop('alarm-clock', 168, 112, 36, 15),
    ],
  ],
  'west-come': [RED, driving(motorbike(head(CAST.rider, 'wink')))],
  'west-chale': [RED, [bust('kofi', 'shock', ['head']), flicks(34, 44, -40, RED), flicks(166, 44, 40, RED)]],
  'west-nangadef': [TEAL, [at(18, 34, 0.82, bust('awa', 'happy', ['wave', 'steady'], { crown: onHead(fruitBasin) }))]],
  'west-sannu': [TEAL, [prop(EMOJI.baobab, 46, 84, 80), at(14, 0, 1, bust('musa', 'warm', ['chest', 'cheer']))]],
  'west-onditquoi': [
    ORANGE,
    [bust('awa', 'curious', ['shrug', 'ear'], { tilt: 8, holding: phone(138, 72, 12) }), flicks(156, 66, 60)],
  ],
  'west-laff': [PINK, turn(-10, 100, 160, bust('folake', 'crying', ['chest', 'high'], { tilt: -8 }))],

  'north-salam': [
    GREEN,
    [fill('#cdebdc', 'M34 160V84C34 40 80 36 100 10c20 26 66 30 66 74v76z'), bust('hassan', 'warm', ['chest', 'wave'])],
  ],
  'north-sabah': [ORANGE, sun],
  'north-shukran': [
    TEAL,
    [bust('salma', 'beaming', ['chest', 'hold'], { tilt: -7 }), prop('bouquet', 164, 102, 58, 20)],
  ],
  'north-mabrouk': [PINK, [confetti, bust('amna', 'joy', ['high'], { tilt: 6 })]],
  'north-yalla': [
    BLUE,
    [speedLines(14, 62), bust('karim', 'joy', ['cheer', 'point'], { tilt: 10 }), prop('alarm-clock', 166, 40, 40, 15)],
  ],
  'north-inshallah': [GREEN, [bust('amna', 'hopeful', ['shrug']), prop('crescent-moon', 166, 40, 36), sparkle(34, 52)]],
  'north-maalesh': [
    BLUE,
    [bust('karim', 'calm', ['shrug', 'hold'], { tilt: -10 }), at(150, 88, 1.15, TEA_GLASS), steam('#b4bcc2', 164, 78)],
  ],
  'north-habibi': [
    RED,
    [
      bust('karim', 'love', ['chest', 'hold'], { tilt: -7 }),
      line('#9aa5ae', 2, 'M162 130V80'),
      heart(164, 64, 2.7),
      heart(34, 64, 1.3),
      heart(30, 108, 0.8),
    ],
  ],
  'north-labas': [PURPLE, [bust('salma', 'curious', ['hip', 'wave'], { tilt: 9 }), flip(32, question(32, 58, PURPLE))]],
  'north-bessaha': [
    ORANGE,
    [
      at(-18, 0, 1, bust('salma', 'tasty', ['thumb', 'hold'], { tilt: -6 })),
      prop(EMOJI.tagine, 152, 98, 80),
      steam('#b4bcc2', 156, 56),
    ],
  ],
  'north-tesbah': [BLUE, moon],
  'north-azul': [BLUE, [disc('#ffd9a0'), prop('palm-tree', 158, 84, 56), bust('idir', 'happy', ['peace', 'down'])]],
  'north-hahaha': [RED, turn(8, 100, 160, bust('hassan', 'crying', ['chest', 'head'], { tilt: 6 }))],

  'central-mbote': [BLUE, [bust('mamie', 'happy', ['wave', 'hip'], { tilt: 7 }), flicks(38, 70, -20)]],
  'central-matondo': [
    TEAL,
    [disc('#ffdfe8'), bust('grace', 'warm', ['pray'], { tilt: -8 }), heart(34, 96, 1), heart(168, 100, 1.2)],
  ],
  'central-sango': [
    ORANGE,
    [
      bust('etienne', 'curious', ['ear', 'shrug'], { tilt: -8, holding: phone(62, 72, -12) }),
      question(166, 56, ORANGE),
    ],
  ],
  'central-malamu': [GREEN, [sunburst('#c9ecb0'), bust('grace', 'wink', ['thumb'])]],
  'central-ashia': [
    BLUE,
    [
      pair(
        bust('grace', 'sorry', ['cheek', 'down'], { tilt: 10 }),
        bust('mamie', 'weary', ['shrug', 'chest'], { tilt: -12 }),
      ),
      prop('cloud-with-rain', 60, 32, 46),
    ],
  ],
  'central-ensemble': [
    RED,
    [pair(bust('etienne', 'beaming', ['thumb', 'cheer']), bust('kofi', 'joy', ['cheer', 'thumb'])), flicks(100, 66, 0)],
  ],
  'central-koya': [
    BLUE,
    [at(46, 22, 0.6, person(CAST.etienne, 'happy', { arms: ['hold', 'wave'] })), prop(PIROGUE, 100, 90, 172)],
  ],
  'central-bolingo': [PINK, [heart(100, 100, 7, '#ffc2d1'), bust('mamie', 'love', ['cheek'])]],
  'central-sape': [
    PURPLE,
    [
      line('#6d3a22', 4, 'M146 92l10 66'),
      whole('sapeur', 'smug', ['head', 'hold'], ['stand', 'bent'], -4),
      sparkle(36, 76, 1.3),
      sparkle(160, 40, 1.1),
      sparkle(44, 126, 0.8),
    ],
  ],
  'central-tobina': [
    ORANGE,
    [
      whole('mamie', 'joy', ['high', 'hip'], ['bent', 'kick'], 8, { tilt: -12 }),
      note(28, 104, PINK),
      note(160, 52, TEAL),
      note(170, 100, PURPLE),
    ],
  ],
  'central-ekie': [RED, [sunburst('#ffd0b8'), bust('etienne', 'shock', ['cheek'])]],
  'central-mbolo': [GREEN, [disc('#d5f0c8'), parrot]],
  'central-fixe': [PINK, [bust('sapeur', 'cool', ['point', 'thumb'], { tilt: 6 }), sparkle(172, 62)]],

  'southern-sawubona': [RED, [bust('thandi', 'happy', ['hip', 'wave'], { tilt: -5 })]],
  'southern-dumela': [
    BLUE,
    [fill('#9fc4a0', 'M8 160l38-88l30 50l72-62l44 100z'), bust('thabo', 'beaming', ['wave', 'chest'])],
  ],
  'southern-sharp': [GREEN, [bust('sipho', 'cool', ['thumb'], { tilt: -6 }), flicks(164, 92, 15), flicks(36, 92, -15)]],
  'southern-eish': [
    PURPLE,
    [bust('sipho', 'weary', ['hip', 'facepalm'], { tilt: 10 }), drop(46, 62, 20), prop('candle', 172, 70, 40)],
  ],
  'southern-yebo': [PINK, [sunburst('#ffe08a'), whole('rudo', 'joy', ['cheer'], ['tuck', 'tuck'], 0)]],
  'southern-lekker': [
    ORANGE,
    [
      at(-16, 0, 1, bust('thabo', 'tasty', ['thumb', 'hold'])),
      prop(EMOJI.potjie, 152, 116, 76),
      steam('#b4bcc2', 164, 72),
    ],
  ],
  'southern-ngiyabonga': [TEAL, [disc('#d7f0ee'), bust('gogo', 'warm', ['chest'], { tilt: 7 }), heart(162, 56, 1.2)]],
  'southern-haibo': [RED, [bust('gogo', 'shock', ['hip', 'cheek'], { tilt: -9 }), flicks(156, 50, 45, RED)]],
  'southern-nownow': [
    BLUE,
    driving(minibus('#dfe4e8', ['#0a8d4e', '#fcc419', '#e8392b', '#1747a6'], 0, riders('gogo', 'rudo', 'sipho'))),
  ],
  'southern-halala': [ORANGE, [confetti, whole('thandi', 'joy', ['high', 'cheer'], ['stand', 'kick'], -8)]],
  'southern-mhoro': [
    GREEN,
    [
      bust('rudo', 'happy', ['carry'], { holding: prop(EMOJI.mbira, 100, 134, 56), tilt: 8 }),
      note(26, 84, TEAL),
      note(168, 72, ORANGE),
    ],
  ],
  'southern-zikomo': [
    PURPLE,
    [
      bust('rudo', 'calm', ['pray'], { tilt: -8 }),
      prop('sunflower', 32, 124, 50, -15),
      prop('sunflower', 168, 124, 50, 15),
    ],
  ],
  'southern-laduma': [
    GREEN,
    [
      at(-14, 0, 1, bust('sipho', 'joy', ['cheer', 'hold'])),
      prop(EMOJI.vuvuzela, 146, 84, 74),
      prop('soccer-ball', 162, 138, 36),
    ],
  ],
};
