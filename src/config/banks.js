export const MIN_BANK_PACK_COUNT = 2;

/** The demo battery and loggers cannot be wired to a pack. */
export const canJoinBank = device => device.kind === 'bms';
