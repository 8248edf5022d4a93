// A stall's cover until it has a photo, 480 by 240. The middle square reads alone, since lists crop to it.
import { at, box, dot, faint, fill, fluent, inside, line, pick, rectangle, times } from './svg.js';
import { KENTE, MUDCLOTH, wax, zigzag } from './textiles.js';
import { crate, framed, steam, WARES } from './wares.js';

const wall = (colour) => box(colour, 0, 0, 480, 240);
const awning = (...colours) => [
  faint(0.1, box('#000', 0, 0, 480, 58)),
  times(12, (i) => fill(pick(colours, i), `M${i * 40} 0h40.3v30a20 18 0 0 1-40.3 0z`)),
];
const counter = (colour, ...trim) => [
  box(colour, 0, 196, 480, 44),
  box('#7d4533', 0, 190, 480, 10),
  zigzag(trim, 0, 212, 16, 30),
];
const row = (y, scale, drawings) =>
  drawings.map((drawing, i) => at((480 / drawings.length) * (i + 0.5) - 50 * scale, y, scale, drawing));
const hanging = (x, cloth) =>
  inside(
    rectangle(x, 26, 66, 140),
    times(3, (i) => at(x, 26 + i * 65.5, 0.66, cloth)),
  );
const lamp = (x) => [
  faint(0.13, fill('#fff', `M${x - 8} 18h16l70 190h-156z`)),
  line('#d9a62e', 2, `M${x} 0v10`),
  fill('#d9a62e', `M${x - 12} 20a12 12 0 0 1 24 0z`),
];
const large = (name) => at(0, 0, 100 / 32, fluent(name));

export const COVERS = {
  grocer: [
    wall('#eaf5dc'),
    awning('#0f7b5a', '#fffaf0'),
    row(60, 0.82, ['pineapple', 'kale', 'plantain', 'cabbage', 'maize'].map(crate)),
    row(112, 0.92, ['onion', 'mango', 'tomato', 'avocado', 'carrot'].map(crate)),
    counter('#0c3f44', '#f9a933', '#e8392b'),
  ],
  food: [
    wall('#ffe9c7'),
    awning('#d8432a', '#fffaf0'),
    steam('#d9b382', 240, 76),
    at(6, 108, 0.86, WARES.samosa),
    at(88, 104, 0.9, WARES['nyama-choma']),
    at(178, 72, 1.24, WARES.jollof),
    at(302, 104, 0.9, WARES.chapati),
    at(392, 106, 0.88, WARES.chai),
    counter('#8a2b1d', '#f9a933', '#fffaf0'),
  ],
  fashion: [
    wall('#fbe3dc'),
    line('#7d4533', 5, 'M0 26h480'),
    hanging(14, MUDCLOTH),
    hanging(92, wax('#1747a6', '#fcd53f', '#f0501e')),
    hanging(322, KENTE),
    hanging(400, wax('#c81e5b', '#ffd9a0', '#0f6b6b')),
    at(157, 20, 1.66, WARES.dress),
    counter('#4b2a5b', '#f9a933', '#f08aa0'),
  ],
  artist: [
    wall('#0c3f44'),
    [84, 240, 396].map(lamp),
    at(26, 62, 1.16, framed('art-sunset', '#d9a62e')),
    at(160, 38, 1.6, framed('art-portrait', '#d9a62e')),
    at(338, 62, 1.16, framed('art-market', '#d9a62e')),
    box('#7d4533', 0, 216, 480, 24),
    box('#f3ede0', 0, 210, 480, 6),
  ],
  frame_maker: [
    wall('#f0e2cb'),
    times(9, (y) => times(20, (x) => dot('#d9c5a3', 12 + x * 24, 12 + y * 22, 2))),
    at(48, 30, 1.1, WARES['frame-gold']),
    at(165, 36, 1.5, WARES['frame-wood']),
    at(322, 24, 0.9, framed('art-sunset')),
    at(412, 50, 0.56, large('carpentry-saw')),
    at(350, 132, 0.6, large('hammer')),
    at(14, 140, 0.52, large('triangular-ruler')),
    counter('#5b3426', '#cf9560'),
  ],
  other: [
    wall('#ddeaed'),
    awning('#0c3f44', '#f9c23c'),
    at(16, 118, 0.78, large('radio')),
    at(102, 116, 0.76, large('package')),
    at(176, 76, 1.28, WARES.basket),
    at(304, 112, 0.8, large('shopping-bags')),
    at(390, 116, 0.76, large('potted-plant')),
    counter('#0f6b6b', '#f9c23c', '#fffaf0'),
  ],
};
