// What the picker shows, as sections of `{key, title, items}`, with the user's own country and region first.
import { countryFlag, countryPack } from '../../../../domain/countries.js';
import { CUSTOM_EMOJI, REGIONS, shortcode, STICKERS } from '../../../../domain/expressions.js';
import { canDrawEmoji } from '../../helpers/emoji-support';

const CATEGORY_ICONS = {
  smileys: 'happy-outline',
  people: 'hand-left-outline',
  nature: 'leaf-outline',
  food: 'restaurant-outline',
  travel: 'bus-outline',
  activities: 'football-outline',
  objects: 'bulb-outline',
  symbols: 'heart-outline',
  flags: 'flag-outline',
};

const withFirst = (items, comesFirst) => [...items.filter(comesFirst), ...items.filter((item) => !comesFirst(item))];

/** An item's `id` is the text that it inserts. Ours have a `custom` id as well. */
export const emojiSections = (lists, country, t) => {
  const home = countryPack(country)?.region;
  const ours = withFirst(CUSTOM_EMOJI, ({ region }) => region === home).map(({ id }) => ({
    id: shortcode(id),
    custom: id,
    name: t(`picker.emoji.${id}`),
    keywords: id,
  }));
  const unicode = Object.entries(lists).map(([key, rows]) => ({
    key,
    title: t(`picker.categories.${key}`),
    icon: CATEGORY_ICONS[key],
    items: rows
      .filter(([, , , version]) => canDrawEmoji(version))
      .map(([id, name, keywords, , takesTone]) => ({ id, name, keywords, takesTone })),
  }));
  const flag = home ? unicode.at(-1).items.filter(({ id }) => id === countryFlag(country)) : [];
  return [
    { key: 'africa', title: t('picker.categories.africa'), icon: 'earth-outline', items: [...flag, ...ours] },
    ...unicode,
  ];
};

export const stickerSections = (country, t) =>
  withFirst(REGIONS, (region) => region === countryPack(country)?.region).map((key) => ({
    key,
    title: t(`picker.regions.${key}`),
    caption: t(`picker.regionTabs.${key}`),
    items: withFirst(
      STICKERS.filter(({ region }) => region === key),
      ({ homes }) => homes.includes(country),
    ),
  }));

export const itemsById = (sections) => new Map(sections.flatMap(({ items }) => items).map((item) => [item.id, item]));
