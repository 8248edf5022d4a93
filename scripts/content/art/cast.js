// The people in the stickers and GIFs.
import * as wear from './headwear.js';
import { both, box, dot, fill, line, pick, times } from './svg.js';
import { KENTE, MUDCLOTH, wax } from './textiles.js';

// [skin, its shadow]
const DEEP = ['#6a4028', '#43261a'];
const DARK = ['#7d4b2c', '#512e1b'];
const BROWN = ['#96603a', '#643b22'];
const TAN = ['#c08856', '#8a5632'];
const GOLD = '#fcd53f';
const GREY = '#d5d2cf';

const plain = (colour, ...trim) => ({ sleeve: colour, cloth: [box(colour, 0, 0, 100, 100), trim] });
const printed = (ground, petal, heart) => ({ sleeve: ground, cloth: wax(ground, petal, heart) });
const striped = (colour, stripe) =>
  plain(
    colour,
    times(6, (i) => box(stripe, 0, 26 + i * 13, 100, 5)),
  );
const checked = (colour, stripe) =>
  plain(
    colour,
    times(7, (i) => line(stripe, 2.4, `M0 ${i * 15}h100M${i * 15 + 5} 0v100`)),
  );
const embroidered = (colour, thread) =>
  plain(
    colour,
    line(thread, 3, 'M32 14q0 22 18 32q18-10 18-32M50 46v20'),
    line(thread, 1.5, 'M25 14q0 28 25 40q25-12 25-40'),
  );
const suit = (colour, tie) =>
  plain(
    colour,
    fill('#fff', 'M34 10h32L50 66z'),
    both(50, fill(tie, 'M50 30l13-7v14z'), line('#00000040', 2, 'M66 14l4 20l-20 34')),
    dot(tie, 50, 30, 3.5),
  );
const beadCollar = (...colours) =>
  times(4, (i) =>
    line(pick(colours, i), 4, `M${86 - i * 3.5} 101a${14 + i * 3.5} ${11 + i * 4} 0 0 0 ${28 + i * 7} 0`),
  );

export const CAST = {
  wanjiku: {
    skin: DARK,
    hair: wear.headwrap(wax('#e8392b', GOLD, '#0f6b6b'), '#e8392b'),
    earrings: GOLD,
    ...printed('#0f8a6b', GOLD, '#e8392b'),
  },
  otieno: { skin: DEEP, hair: wear.locs(), beard: '#1a1214', ...striped('#f9a933', '#fff6e0') },
  naserian: {
    skin: DEEP,
    hair: wear.fade(),
    earrings: '#fff',
    collar: beadCollar('#fff', '#00a6ed', GOLD, '#fff'),
    ...checked('#d81f2e', '#27348b'),
  },
  mzee: { skin: DARK, hair: wear.kufi('#f6ead2', '#b9772e', GREY), beard: GREY, ...embroidered('#e9eef2', '#b9772e') },
  selam: { skin: BROWN, hair: wear.afro(GOLD), earrings: GOLD, ...embroidered('#f3ede0', '#0a8d4e') },
  rider: { skin: DARK, hair: wear.helmet('#e8392b'), ...striped('#b6e02f', '#e9eef2') },
  folake: {
    skin: DARK,
    hair: wear.gele('#d81b74', '#f9b233'),
    earrings: GOLD,
    collar: beadCollar('#f0501e', '#ff8a5c'),
    ...printed('#6a2c91', '#f9b233', '#d81b74'),
  },
  tunde: { skin: DEEP, hair: wear.fila('#1747a6', '#8fc7ea'), ...embroidered('#2f9bdb', '#fff') },
  ama: { skin: DEEP, hair: wear.braids(GOLD), sleeve: '#ffb81c', cloth: KENTE },
  kofi: { skin: DARK, hair: wear.cap('#0a8d4e', GOLD), ...embroidered('#f0501e', GOLD) },
  musa: { skin: DEEP, hair: wear.kufi('#0f6b6b', GOLD), beard: '#1a1214', ...embroidered('#8fd3b6', '#0f6b6b') },
  awa: {
    skin: DEEP,
    hair: wear.headwrap(wax('#f9b233', '#1747a6', '#fff'), '#f9b233'),
    earrings: GOLD,
    sleeve: '#d98e3a',
    cloth: MUDCLOTH,
  },
  salma: { skin: TAN, hair: wear.hijab('#12a3a0', '#0b7674'), ...plain('#f28b6b') },
  amna: { skin: DARK, hair: wear.hijab('#f08a24', '#c4560f'), ...printed('#8d2f7a', '#f9b233', '#fff') },
  hassan: { skin: TAN, hair: wear.fez(GREY), beard: GREY, ...embroidered('#1f7a5a', GOLD) },
  idir: { skin: BROWN, hair: wear.turban('#2b4bb5', '#7f9bf0'), ...embroidered('#5cb4ee', '#fff') },
  karim: { skin: BROWN, hair: wear.fade(), beard: '#1a1214', ...striped('#d81f2e', '#fff') },
  sapeur: { skin: DEEP, hair: wear.fedora('#f9c23c', '#6a2c91'), trousers: '#e0358b', ...suit('#e0358b', '#1747a6') },
  mamie: {
    skin: DARK,
    hair: wear.headwrap(wax('#1747a6', GOLD, '#fff'), '#1747a6'),
    earrings: GOLD,
    trousers: '#1747a6',
    ...printed('#f9a933', '#1747a6', '#e8392b'),
  },
  grace: {
    skin: DEEP,
    hair: wear.puffs('#ff5d8f'),
    earrings: '#ff5d8f',
    trousers: '#6a2c91',
    ...printed('#12a3a0', '#fff6e0', '#f0501e'),
  },
  etienne: { skin: DARK, hair: wear.fade(), glasses: GOLD, ...embroidered('#23232b', '#f0701e') },
  thandi: {
    skin: DARK,
    hair: wear.isicholo('#d81f2e'),
    collar: beadCollar('#fff', '#0a8d4e', GOLD, '#d81f2e'),
    ...plain('#1747a6'),
  },
  sipho: { skin: DEEP, hair: wear.bucketHat('#f9c23c', '#0a8d4e'), ...checked('#0a8d4e', '#bfe8cf') },
  thabo: { skin: DARK, hair: wear.mokorotlo(), ...printed('#27348b', '#5cb4ee', GOLD) },
  gogo: {
    skin: BROWN,
    hair: wear.headwrap(wax('#6a2c91', '#e9d5f5', '#fff'), '#6a2c91'),
    glasses: '#fff',
    ...printed('#b5482b', '#f6d9b8', '#fff'),
  },
  rudo: { skin: DEEP, hair: wear.afro('#f0501e'), earrings: GOLD, ...striped('#ff5d8f', '#fff') },
};
