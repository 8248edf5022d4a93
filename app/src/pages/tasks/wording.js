import moment from 'moment';
import { daysBetween } from '../../../../domain/dates.js';
import { roundTotals } from '../../../../domain/tasks/rounds.js';
import { formatDate, formatMoney } from '../../helpers/format';
import { t } from '../../helpers/i18n';

const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const nameOf = (person) => person.name || t('tasks.formerMember');

/** `Sat 6 Mar` */
export const fullDay = (date) => `${moment(date).format('ddd')} ${formatDate(date)}`;

/** `today` is the conversation's, which may not be the phone's. */
export const dueText = (date, today) => {
  const near = NEAR_DAYS[daysBetween(today, date)];
  return near ? t(near) : fullDay(date);
};

export const repeatText = (repeat) => repeat && t(`tasks.repeats.${repeat}`);

export const eachText = ({ amountMinor, currency }) =>
  amountMinor && t('rounds.each', { amount: formatMoney(amountMinor, currency) });

/** `Saturday · 2 500 F each · Every week` */
export const roundTerms = (round, today) =>
  joinParts(round.dueDate && dueText(round.dueDate, today), eachText(round), !round.closed && repeatText(round.repeat));

/** `{collected, expected}` in money, or in members for a round with no amount. */
export const roundFigures = (round) => {
  const { memberCount, collectedMinor, expectedMinor } = roundTotals(round);
  return round.amountMinor
    ? { collected: formatMoney(collectedMinor, round.currency), expected: formatMoney(expectedMinor, round.currency) }
    : { collected: String(round.paidCount), expected: String(memberCount) };
};

/** A share's status. A round with no amount is done rather than paid. */
export const statusText = (status, round) =>
  t(`rounds.status.${status === 'paid' && !round.amountMinor ? 'done' : status}`);
