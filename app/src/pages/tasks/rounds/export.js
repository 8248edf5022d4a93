import moment from 'moment';
import { toCsv, ungrouped } from '../../../../../domain/csv.js';
import { formatAmount } from '../../../../../domain/money.js';
import { SHARE_STATUSES } from '../../../../../domain/tasks/rounds.js';
import { foldForSearch } from '../../../../../domain/text.js';
import { currentLanguage, t } from '../../../helpers/i18n';
import { eachText, fullDay, joinParts, nameOf, roundFigures, statusText } from '../wording';

const COLUMNS = ['round', 'due', 'name', 'status', 'amount', 'tickedAt', 'confirmedBy'];
const FILE_NAME_LENGTH = 40;

/** The totals, then the members by status, as a treasurer would post them. */
export const roundAsText = (round, shares) => {
  const heading = [
    round.title,
    joinParts(round.dueDate && fullDay(round.dueDate), eachText(round)),
    t('rounds.figures', roundFigures(round)),
  ];
  const lists = [...SHARE_STATUSES].reverse().map((status) => {
    const names = shares
      .filter((share) => share.status === status)
      .map(({ person }, at) => `${at + 1}. ${nameOf(person)}`);
    return names.length ? [t('tasks.group', { name: statusText(status, round), total: names.length }), ...names] : [];
  });
  return [heading, ...lists]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
};

/** A CSV file with one row a member, whose amounts add up to what is collected. */
export const roundAsFile = (round, shares) => {
  const language = currentLanguage();
  const { title, dueDate, amountMinor, currency } = round;
  const amountFor = (status) =>
    amountMinor && ungrouped(formatAmount(status === 'paid' ? amountMinor : 0, { currency, language }), language);
  const rows = shares.map(({ person, status, tickedAt, confirmedBy }) => [
    title,
    dueDate,
    nameOf(person),
    statusText(status, round),
    amountFor(status),
    tickedAt && moment(tickedAt).locale('en').format('YYYY-MM-DD HH:mm'),
    confirmedBy && nameOf(confirmedBy),
  ]);
  const name = [...foldForSearch(title).slice(0, FILE_NAME_LENGTH).split(' '), dueDate ?? round.number].filter(Boolean);
  return {
    name: `${name.join('-')}.csv`,
    type: 'text/csv',
    content: toCsv([COLUMNS.map((column) => t(`rounds.columns.${column}`, { currency })), ...rows], language),
  };
};
