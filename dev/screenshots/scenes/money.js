import { randomUUID } from 'node:crypto';

async function largestDebtor(phone) {
  const { clientId } = await phone.first(
    'SELECT clientId FROM balances ORDER BY receivable DESC',
  );
  return { clientId, direction: 'receivable' };
}

const enterAmount = phone => phone.fill('Received', '500000');

async function roundOff(phone) {
  await phone.tap('Adjust the balance');
  await phone.fill('Amount', '180');
  await phone.tap('Rounded off');
}

export const scenes = [
  { name: 'collections', screen: 'Collections' },
  { name: 'collections-empty', screen: 'Collections', business: 'empty' },
  {
    name: 'collections-received',
    screen: 'Collections',
    params: { tab: 'payments' },
  },
  { name: 'payables', screen: 'Payables' },
  {
    name: 'payment-form',
    screen: 'PaymentForm',
    params: largestDebtor,
    act: enterAmount,
  },
  {
    name: 'payment',
    screen: 'PaymentForm',
    shows: 'Payment',
    params: largestDebtor,
    async act(phone) {
      await enterAmount(phone);
      await phone.tap('Save payment');
      await phone.see('Payment saved');
    },
  },
  {
    name: 'refund-form',
    screen: 'PaymentForm',
    async params(phone, world) {
      const account = { ...(await largestDebtor(phone)), direction: 'payable' };
      const advance = { date: world.today, method: 'cash', amount: 50_000 };
      await phone.perform('recordPayment', {
        id: randomUUID(),
        ...account,
        ...advance,
      });
      return account;
    },
    async act(phone) {
      await phone.tap('Take the advance back');
      await phone.fill('Refunded', '30000');
    },
  },
  { name: 'statement', screen: 'Statement', params: largestDebtor },
  { name: 'adjust', screen: 'Statement', params: largestDebtor, act: roundOff },
  {
    name: 'statement-adjusted',
    screen: 'Statement',
    params: largestDebtor,
    async act(phone) {
      await roundOff(phone);
      await phone.tap('Save');
      await phone.see('Balance adjusted');
    },
  },
];
