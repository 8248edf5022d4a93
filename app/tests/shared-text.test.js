import { Share } from 'react-native';
import { shareText } from '../src/helpers/share';
import { receiptText } from '../src/pages/orders/order/receipt-text';
import { roundAsText } from '../src/pages/tasks/rounds/export';

jest.useFakeTimers({ now: new Date(2027, 2, 1) });

const linesShared = async (text) => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareText(text);
  return sheet.mock.lastCall[0].message.replaceAll('\u00a0', ' ').split('\n');
};

const ORDER = {
  id: 'ab12cd34-0000-4000-8000-000000000000',
  createdAt: new Date(2027, 1, 27, 8, 5).toISOString(),
  status: 'completed',
  stall: { name: 'Mama Njeri' },
  currency: 'KES',
  items: [
    { title: 'Sukuma wiki', unit: 'bunch', qty: 3, priceMinor: 2000 },
    { title: 'Tomatoes', qty: 0, priceMinor: 5000 },
  ],
  ...{ deliveryFeeMinor: 10_000, totalMinor: 16_000, paidMinor: 21_000, refundMinor: 5000, refundedMinor: 5000 },
  ...{ paymentMethod: 'gateway', paidAt: '2027-02-27T08:06:00Z', paymentRef: 'PAY-7' },
};

test('a receipt lists what was handed over, what was paid and what came back', async () => {
  expect(await linesShared(receiptText(ORDER))).toEqual([
    'Mama Njeri',
    expect.stringMatching(/^Order #\w+ · 2027-02-27 08:05$/),
    '',
    'Sukuma wiki (3 × bunch): KSh 60',
    'Delivery: KSh 100',
    'Total: KSh 160',
    'Payment: Paid in the app',
    'Reference: PAY-7',
    'Amount paid: KSh 210',
    'Refunded: KSh 50',
  ]);
});

test('a cancelled order’s receipt cannot pass for a paid one', async () => {
  const unpaid = { ...ORDER, status: 'cancelled', paidAt: null, refundMinor: 0, refundedMinor: 0 };
  const lines = await linesShared(receiptText(unpaid));
  expect([lines[2], lines.at(-1)]).toEqual(['Cancelled', 'Payment: Not paid']);
});

test('a round gives its totals, then its members by status', async () => {
  const round = { title: 'Savings', dueDate: '2027-03-06', amountMinor: 50_000, currency: 'KES' };
  const counts = { paidCount: 2, waitingCount: 0, missingCount: 1 };
  const shares = Object.entries({ Amina: 'paid', Brian: 'missing', Cara: 'paid' }).map(([name, status]) => ({
    person: { name },
    status,
  }));
  expect(await linesShared(roundAsText({ ...round, ...counts }, shares))).toEqual([
    ...['Savings', 'Sat 6 Mar · KSh 500 each', 'KSh 1,000 of KSh 1,500', ''],
    ...['Paid · 2', '1. Amina', '2. Cara', ''],
    ...['Missing · 1', '1. Brian'],
  ]);
});
