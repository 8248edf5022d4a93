import { stripInvisible } from './digits.js';
import { readItem } from './price-list/item.js';
import { unicodePattern } from './text.js';

const LINE_END = /\r\n|[\n\r\u2028\u2029]/;
const CHAT_STAMP = /^(?:\[[^\]]{5,30}\]|\d{1,2}[/.]\d{1,2}[/.]\d{2,4},? \d{1,2}:\d\d[^-]{0,8}-) [^:]{1,40}: /;
const STRUCK_OUT = /~[^~]{1,160}~/g;
const DECORATION = unicodePattern(
  '\\d\\ufe0f?\\u20e3|[*`•·▪●◦►→\\ufe0f\\p{Extended_Pictographic}\\p{Emoji_Modifier}\\p{Regional_Indicator}]',
  'g',
);
const LEADERS = /\t|\.{2,}|…|_{2,}|-{2,}|=>/g;
const LIST_NUMBER = /^[\d٠-٩]{1,4}(?:\)|\.(?![\d٠-٩])| ?[:-] )|^[a-z]\) /;
// A comma parts products unless it stands between two digits.
const ITEM_END = /[;|؛]|[,،](?![\d٠-٩])/;
const DIGIT = /[\d٠-٩۰-۹]/;

/** A line without what chat apps and sellers put around its words. */
const undecorate = (line) =>
  stripInvisible(line)
    .normalize('NFC')
    .trim()
    .replace(CHAT_STAMP, '')
    .replace(STRUCK_OUT, ' ')
    .replace(DECORATION, ' ')
    .replace(LEADERS, ' : ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s_]+/g, ' ')
    .trim()
    .replace(LIST_NUMBER, '')
    .trim();

/** The products of a line. A part without a number is the start of the next name, or a remark on the last. */
const itemsOf = (text) => {
  const items = [];
  let waiting = [];
  for (const part of text.split(ITEM_END).map((each) => each.trim())) {
    if (part) waiting.push(part);
    if (!DIGIT.test(part)) continue;
    items.push(waiting.join(', '));
    waiting = [];
  }
  return waiting.length ? [...items, waiting.join(', ')] : items;
};

const readLine = (typed, locale) => {
  const text = undecorate(typed);
  const items = itemsOf(text).map((item) => ({ text: item, ...readItem(item, locale) }));
  // "Rice 5kg, 800" is one product and "Stall 14, Gikomba" is none, so one price alone does not make a list.
  const priced = items.filter(({ error }) => error !== 'line_no_price');
  const isList =
    priced.length > 1 && items.some(({ row }) => row) && !items.some(({ error }) => error === 'line_no_title');
  return isList ? items : [{ text: typed, ...readItem(text, locale) }];
};

/**
 * Reads a pasted price list for review. Each entry is `{line, text, row: {title, minor, unit}}`, or
 * `{line, text, error, params?, title?}` with the cause and, where there is one, the name. Lines count from 1; a line
 * of several products gives several entries. `line_not_product` marks greetings, headings and phone numbers.
 */
export const readPriceList = (text, locale) =>
  text
    .split(LINE_END)
    .flatMap((typed, index) =>
      stripInvisible(typed).trim() ? readLine(typed, locale).map((entry) => ({ line: index + 1, ...entry })) : [],
    );

/** `{rows, skipped}`: the products, and as typed each line that gave none. */
export const parsePriceList = (text, locale) => {
  const entries = readPriceList(text, locale);
  const read = entries.filter(({ row }) => row);
  const linesRead = new Set(read.map(({ line }) => line));
  return {
    rows: read.map(({ row }) => row),
    skipped: entries.filter(({ line }) => !linesRead.has(line)).map((entry) => entry.text),
  };
};
