export const STALL_CATEGORIES = ['grocer', 'food', 'fashion', 'artist', 'frame_maker', 'other'];

/** What a new stall has until its seller says otherwise. */
export const STALL_DEFAULTS = {
  landmark: '',
  description: '',
  photoUrl: null,
  isOpen: true,
  hours: null,
  offersPickup: true,
  offersDelivery: true,
  deliveryFeeMinor: 0,
  deliveryRadiusKm: null,
  acceptsDirect: true,
  directDetails: '',
  payoutAccount: '',
  pricesCheckedAt: null,
};

export const stallPagePath = (stallId) => `/s/${stallId}`;
