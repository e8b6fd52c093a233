export const LOGGER_SCHEMA = [];
