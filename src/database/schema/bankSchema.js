export const BANK_SCHEMA = [];
