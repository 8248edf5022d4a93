import CallButtons from '../../calls/CallButtons';
import CallRecord from '../../calls/CallRecord';
import { MARKET_CARDS, OFFER_ATTACHMENT, OPENING_PRODUCT } from '../../orders/chat/in-chat';
import Booking from '../../services/bookings/Booking';
import { CALCULATOR, MAKE_TASK, TASK_CARDS, TASK_TABS } from '../../tasks/in-chat';

// What other modules add to a conversation. A `label` is a string's key; `show` may leave an entry out.

/** `{value, label, Component, useBadge?(chat)}`, beside Messages. `Component` gets `{chat}`, and `?tab=value` opens it. */
export const TABS = [...TASK_TABS];

/** Components of `{chat}`, among the header's buttons. */
export const HEADER_BUTTONS = [CallButtons];

/**
 * `{icon, label, Sheet, show?(chat)}`, behind the composer's clip. `Sheet` gets `{chat, insertText, onClose}`.
 * One that leads to a page has `open(chat)` instead.
 */
export const ATTACHMENTS = [OFFER_ATTACHMENT, CALCULATOR];

/** `{icon, label, onPress(message), show?(message)}`, in a message's menu. */
export const MESSAGE_ACTIONS = [MAKE_TASK];

/** By `card.type`, a component of `{data, message, isOwn}`. It is drawn in a box with a white ground, 248 wide. */
export const CARDS = { ...TASK_CARDS, ...MARKET_CARDS, booking: Booking };

/** By `message.kind`, for the kinds that chat does not draw itself: a component of `{message, isOwn}`, in a bubble. */
export const MESSAGE_KINDS = { call: CallRecord };

/**
 * Cards that a chat can be opened with, as `?card=TYPE&cardId=ID`, and that go with the next message. By type:
 * `{Preview, dataOf(id)}`. `Preview` gets `{id}`, and shows above the composer.
 */
export const OPENING_CARDS = { product: OPENING_PRODUCT };
