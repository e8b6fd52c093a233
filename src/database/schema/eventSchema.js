export const EVENT_SCHEMA = [];
