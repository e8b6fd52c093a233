/**
 * Saved BMS devices that are wired in parallel.
 *
 * @typedef {object} Bank
 * @property {string} id A UUID.
 * @property {string} name
 * @property {string[]} deviceIds Two or more, in the order in which the devices were saved.
 */

/**
 * The totals of a bank's live packs. A value that none of them supplies is null.
 *
 * @typedef {object} BankTotals
 * @property {number|null} socPct Weighted by capacity.
 * @property {number|null} currentA
 * @property {number|null} powerW
 * @property {number|null} remainingAh
 * @property {number|null} capacityAh
 */

/**
 * The conditions that have persisted in the selected bank.
 *
 * @typedef {object} BankFindings
 * @property {string[]} underloadedDeviceIds The packs that do not share the load.
 * @property {boolean} hasVoltageMismatch The pack voltages contradict parallel wiring.
 */
