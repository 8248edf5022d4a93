// Each animation draws a 200 by 200 frame from `time`, which runs from 0 to 1 over one loop.
import { CAST } from './cast.js';
import { EMOJI, JOLLOF_POT, TALKING_DRUM } from './emoji.js';
import { head, person } from './person.js';
import { BRIGHT, faceOn, flicks, heart, note, prop, sparkle } from './props.js';
import { at, box, dot, faint, line, oval, pick, times, turn } from './svg.js';
import { minibus } from './vehicles.js';
import { acacia } from './wares.js';

const swing = (time, beats = 1) => Math.sin(time * beats * 2 * Math.PI);
const hop = (time, beats = 2) => Math.abs(swing(time, beats / 2));
const ground = (colour) => box(colour, 0, 0, 200, 200);
const closeUp = (name, mood, pose, rise = 0) => at(-5, 28 - rise, 1.05, person(CAST[name], mood, pose));
/** `count` things that each travel from 0 to 1, evenly spaced in time. */
const stream = (time, count, draw) => times(count, (i) => draw((time + i / count) % 1, i));

export const GIF_ART = {
  dance: (time) => {
    const sway = swing(time);
    const arm = (lift) => [154, 116 - lift * 22, 166 - lift * 4, 104 - lift * 44, 'open', 45 - lift * 35];
    const leg = (lift) => [128 + lift * 14, 192 - Math.max(lift, 0) * 16, 122 + lift * 6, 224 - Math.max(lift, 0) * 20];
    return [
      ground('#ffd968'),
      oval('#e8b33a', 100, 186, 50, 7),
      note(24, 64 + sway * 8, '#d81b74'),
      note(168, 84 - sway * 8, '#0b7674'),
      turn(
        sway * 7,
        100,
        180,
        at(
          28,
          20 - hop(time) * 6,
          0.72,
          person(CAST.grace, 'joy', { arms: [arm(sway), arm(-sway)], legs: [leg(-sway), leg(sway)], tilt: -sway * 10 }),
        ),
      ),
    ];
  },
  laugh: (time) => [
    ground('#bfe9fb'),
    closeUp(
      'folake',
      'crying',
      {
        arms: ['chest', [156, 124, 164, 100 + swing(time, 2) * 14, 'open', 35 + swing(time, 2) * 20]],
        tilt: -8 + swing(time) * 7,
      },
      hop(time, 4) * 4 - 6,
    ),
  ],
  wave: (time) => [
    ground('#c9ecb0'),
    closeUp('otieno', time > 0.8 ? 'beaming' : 'happy', {
      arms: ['hip', [154, 118, 160 + swing(time, 2) * 8, 86, 'open', 8 + swing(time, 2) * 24]],
      tilt: -5,
    }),
  ],
  clap: (time) => {
    const gap = hop(time);
    return [
      ground('#ffdfe8'),
      closeUp('thandi', 'joy', { arms: [[142 + gap * 6, 152, 108 + gap * 24, 146, 'flat', gap * 24 - 4]] }),
      gap < 0.3 && [flicks(62, 150, -70), flicks(138, 150, 70)],
    ];
  },
  drum: (time) => {
    const beat = (lift) => [158, 134 - lift * 8, 132 + lift * 18, 128 - lift * 16, 'open', -105 + lift * 60];
    const lift = (swing(time, 2) + 1) / 2;
    return [
      ground('#ffd0a0'),
      stream(time, 2, (way, i) => note(i ? 22 : 170, 120 - way * 110, pick(BRIGHT, i + 1))),
      at(
        0,
        10,
        1,
        person(CAST.tunde, 'joy', {
          arms: [beat(lift), beat(1 - lift)],
          legs: ['stand', 'stand'],
          tilt: swing(time) * 8,
          holding: prop(TALKING_DRUM, 100, 176, 112),
        }),
      ),
    ];
  },
  matatu: (time) => [
    ground('#ffe3a8'),
    dot('#f9a933', 156, 40, 22),
    at(240 - time * 280, 150, 1.5, at(0, -44, 1, acacia('#5c8a2f'), line('#5c8a2f', 2.4, 'M0 0v44'))),
    box('#55606a', 0, 150, 200, 50),
    times(4, (i) => box('#fff', i * 80 - ((time * 160) % 80), 184, 40, 5)),
    prop(
      minibus(
        '#7b35b5',
        ['#e8392b', '#f9a933', '#0a8d4e'],
        time * 360,
        ['wanjiku', 'mzee', 'otieno'].map((name) => head(CAST[name], 'joy')),
      ),
      100,
      112 - hop(time, 4) * 4,
      150,
      swing(time, 2) * 2,
    ),
  ],
  jollof: (time) => [
    ground('#0f6b6b'),
    stream(time, 3, (way, i) => faint(1 - way, line('#fff', 5, `M${68 + i * 32} ${66 - way * 36}q-8-8 0-14t0-14`))),
    times(5, (i) => oval(i % 2 ? '#fcd53f' : '#ff6723', 56 + i * 22, 196, 13, 24 + swing(time + i * 0.4, 2) * 7)),
    prop(JOLLOF_POT, 100, 106, 150),
    faceOn(time < 0.5 ? 'tasty' : 'wink', 98, 134, 0.9),
    prop('poultry-leg', 116, 66 - hop(time, 1) * 30, 42, time * 360),
  ],
  love: (time) => [
    ground('#ffc2d1'),
    stream(time, 4, (way, i) => heart([22, 176, 40, 160][i], 210 - way * 230, 1.1)),
    closeUp('salma', 'love', { arms: ['hug'], holding: heart(100, 134, 2.8 + hop(time) * 0.6) }),
  ],
  no: (time) => [
    ground('#e9d5f5'),
    closeUp('gogo', 'doubt', {
      arms: ['hip', [150, 136, 158 + swing(time, 2) * 6, 106, 'point', 6 + swing(time, 2) * 22]],
      tilt: swing(time) * -7,
    }),
  ],
  money: (time) => [
    ground('#c9f2d5'),
    stream(time, 4, (way, i) =>
      at(
        [18, 150, 44, 184][i],
        way * 230 - 15,
        `${0.3 + hop(way, 3) * 0.7} 1`,
        dot('#e0961a', 0, 0, 12),
        dot('#fcd53f', 0, 0, 9),
      ),
    ),
    closeUp('sapeur', 'cool', { arms: ['thumb', 'hold'], tilt: swing(time) * 5 }),
    prop(EMOJI['mobile-money'], 172, 132, 50),
    sparkle(122, 88, hop(time)),
  ],
};
