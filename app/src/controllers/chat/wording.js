import { plainEmojiText } from '../../../../domain/expressions.js';
import { withPrices } from '../../helpers/alert-wording';
import { errorText, t } from '../../helpers/i18n';
import { describeCall } from '../calls/wording';

const nameOr = (name) => name || t('messageText.deletedAccount');

export const chatTitle = (chat) => (chat.type === 'group' ? chat.title : nameOr(chat.peer?.name));

const namesOf = ({ userNames = [], userCount = 0 }) => {
  const names = userNames.map(nameOr).join(', ');
  const more = userCount - userNames.length;
  return more > 0 ? t('messageText.namesAndMore', { names, more }) : names;
};

// Parameters go under `replace`, so that one named like an i18next option is only ever text.
const worded = (key, fallback, params) =>
  t([key, fallback], { count: params?.count, replace: withPrices({ ...params }) });

/** One line of plain text for any message, for previews, quotes, alerts and system lines. */
export const messageText = (message) => {
  const { kind, body, removal, system, card } = message;
  const label = `messageText.kinds.${kind}`;
  if (removal) return t(`messageText.removals.${removal}`);
  if (message.call) return describeCall(message).title;
  if (system) {
    const people = { actor: nameOr(message.senderName), names: namesOf(message) };
    return worded(`systemLines.${system.code}`, label, { ...people, ...system.params });
  }
  if (body && kind !== 'sticker' && kind !== 'gif') return plainEmojiText(body).replace(/\s+/g, ' ');
  if (card?.data?.goneCode) return errorText({ code: card.data.goneCode });
  return card ? worded(`messageText.cards.${card.type}`, label, card.data) : t(label);
};

export const alertText = (message) =>
  message.senderName && !message.system
    ? t('messageText.fromSender', { name: message.senderName, text: messageText(message) })
    : messageText(message);
