// A posable figure on a 200 by 200 page: the head is at (100, 62) and the waist at y = 168.
import { face } from './face.js';
import { at, both, box, dot, fill, flip, inside, line, turn } from './svg.js';

/** Strokes in `colour` with one shared outline, so that a hand reads in front of a face. */
const limb = (colour, edge, ...strokes) => [
  strokes.map(([width, d]) => line(edge, width + 2.6, d)),
  strokes.map(([width, d]) => line(colour, width, d)),
];

// Hands point up from a wrist at (0, 0), with the thumb towards the body.
const PALM = [17, 'M0-7v-3'];
const knuckles = (edge) => line(edge, 1.2, 'M-4-17v5M.5-18v6M5-17v5');
const HANDS = {
  open: { strokes: [PALM, [5.4, 'M-5-14l-3-12M-1-14v-15M3-14l3-13M6-11l6-10M-6-6l-9-6']] },
  flat: {
    strokes: [
      [11, 'M0-4l-1-14'],
      [7, 'M-2-16l-1-11'],
    ],
  },
  fist: { strokes: [[19, 'M0-8v-2']], creases: knuckles },
  point: { strokes: [PALM, [6, 'M-5-14v-16']], creases: knuckles },
  peace: { strokes: [PALM, [5.6, 'M-4-14l-4-15M2-14l3-16']] },
  thumb: {
    strokes: [
      [20, 'M1-7v-4'],
      [8, 'M-4-16q-2-7 1-13'],
    ],
    creases: (edge) => line(edge, 1.3, 'M2-14h8M2-9h9M2-4h8'),
  },
};

/** The arm on the viewer's right, as `[elbow x, y, wrist x, y, hand, hand's angle]`. The other is its mirror image. */
const ARMS = {
  wave: [156, 116, 164, 86, 'open', 12],
  thumb: [150, 140, 160, 116, 'thumb', 5],
  peace: [154, 128, 160, 98, 'peace', 10],
  point: [152, 132, 160, 102, 'point', 8],
  cheer: [152, 96, 162, 62, 'fist', 15],
  high: [152, 96, 164, 64, 'open', 20],
  hip: [158, 132, 140, 150, 'fist', -125],
  shrug: [146, 142, 164, 122, 'open', 62],
  pray: [140, 148, 108, 142, 'flat', -4],
  head: [164, 86, 146, 52, 'open', -42],
  cheek: [142, 140, 134, 104, 'open', 6],
  chest: [146, 148, 120, 138, 'open', -65],
  facepalm: [148, 120, 126, 78, 'open', -48],
  hold: [146, 144, 162, 132, 'fist', 40],
  hug: [152, 146, 138, 134, 'open', -60],
  carry: [144, 140, 130, 150, 'fist', -70],
  ear: [150, 132, 142, 98, 'fist', -10],
  steady: [162, 84, 150, 44, 'open', -12],
  down: [140, 136, 142, 160, 'fist', 175],
};

/** The leg on the viewer's right, as `[knee x, y, ankle x, y]`. */
const LEGS = {
  stand: [114, 196, 114, 224],
  bent: [134, 192, 122, 222],
  kick: [142, 180, 166, 200],
  lift: [146, 172, 134, 202],
  tuck: [124, 198, 154, 196],
};

const arm = ({ skin: [skin, edge], sleeve }, pose) => {
  const [ex, ey, wx, wy, hand, angle] = ARMS[pose] ?? pose;
  const { strokes, creases } = HANDS[hand];
  return [
    limb(skin, edge, [12, `M126 114L${ex} ${ey}L${wx} ${wy}`]),
    line(sleeve, 20, `M125 114L${126 + (ex - 126) * 0.45} ${114 + (ey - 114) * 0.45}`),
    at(wx, wy, 1, turn(angle, 0, 0, limb(skin, edge, ...strokes), creases?.(edge))),
  ];
};

const leg = ({ trousers = '#26345c' }, pose) => {
  const [kx, ky, ax, ay] = LEGS[pose] ?? pose;
  return [line(trousers, 20, `M113 164L${kx} ${ky}L${ax} ${ay}`), line('#f0501e', 13, `M${ax - 2} ${ay + 9}h15`)];
};

/** A head with its hair, centred on (0, 0). */
export const head = ({ skin: [skin, edge], hair, beard, earrings, glasses }, mood) => [
  hair.behind,
  !hair.coversEars && both(0, dot(edge, 33, 4, 7), earrings && line(earrings, 2.8, 'M35 10a7 7 0 1 0 .1 0')),
  fill(skin, 'M0-36C22-36 33-22 33 0S20 36 0 36S-33 22-33 0S-22-36 0-36'),
  beard && fill(beard, 'M-33 2C-34 54 34 54 33 2C28 14 24 12 20 18C16 38-16 38-20 18C-24 12-28 14-33 2'),
  line(edge, 2.4, 'M-5 8q5 4.5 10 0'),
  hair.front,
  face(mood),
  glasses && both(0, line(glasses, 2, 'M0-3h3a10.5 10.5 0 1 1 0 .1M24-3h8')),
];

const TORSO = 'M86 102h28q20 2 21 22l-1 46H66l-1-46q1-20 21-22';

/** `arms` and `legs` name the viewer's left then right. `holding` is drawn between the body and the hands. */
export const person = (look, mood, { arms: [left, right = left], legs, tilt = 0, holding, crown }) => [
  legs && [flip(100, leg(look, legs[0])), leg(look, legs[1])],
  inside(TORSO, at(55, 90, 0.9, look.cloth)),
  box(look.skin[1], 90, 88, 20, 24, 10),
  look.collar,
  turn(tilt, 100, 94, at(100, 62, 1, head(look, mood), crown)),
  holding,
  flip(100, arm(look, left)),
  arm(look, right),
];
