/** The icon beside a charge direction. An idle battery has none. */
export const DIRECTION_ICONS = {
  charging: 'lightning-bolt',
  discharging: 'arrow-down-bold',
};
