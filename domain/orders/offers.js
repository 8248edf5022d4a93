/**
 * An offer is `asked` while it waits for the seller, and `open` while the buyer may order at its prices.
 * Each step names the status from which a side may take it, and the status that it leaves.
 */
export const OFFER_STEPS = {
  order: { buyer: 'open', to: 'ordered' },
  accept: { seller: 'asked', to: 'open' },
  counter: { seller: 'asked', buyer: 'open', to: 'countered' },
  decline: { seller: 'asked', buyer: 'open', to: 'declined' },
  withdraw: { seller: 'open', buyer: 'asked', to: 'withdrawn' },
};

export const LIVE_OFFER_STATUSES = ['asked', 'open'];

/** An offer expires by the clock, whether or not a sweep has recorded that yet. */
export const offerStatusAt = ({ status, expiresAt }, now) =>
  LIVE_OFFER_STATUSES.includes(status) && now >= new Date(expiresAt) ? 'expired' : status;

export const offerStepsFor = (offer, side, now) =>
  Object.keys(OFFER_STEPS).filter((step) => OFFER_STEPS[step][side] === offerStatusAt(offer, now));
