/**
 * @typedef {object} Toast
 * @property {'success'|'error'|'info'} tone
 * @property {string} titleKey A translation key.
 * @property {string} [messageKey]
 * @property {object} [values] Interpolation values for both keys.
 */
