export const ACCOUNT_LIMITS = {
  nameLength: 60,
  emailLength: 254,
  codeLength: 6,
  codeMinutes: 10,
  codeTries: 5,
  codesPerRecipient: { name: 'codes-per-recipient', points: 6, seconds: 15 * 60, code: 'too_many_codes' },
  codesPerRecipientDaily: { name: 'codes-per-recipient-daily', points: 20, seconds: 86_400, code: 'too_many_codes' },
  codesPerAddress: { name: 'codes-per-address', points: 120, seconds: 3600, code: 'too_many_codes' },
  numbersPerLookUp: 1000,
  lookUps: { name: 'look-ups', points: 60, seconds: 3600 },
  numbersLookedUp: { name: 'numbers-looked-up', points: 5000, seconds: 86_400 },
  exports: { name: 'exports', points: 5, seconds: 3600 },
};
