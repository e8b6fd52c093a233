/** The icon and the theme colours of each kind of message. */
export const TONES = {
  info: { icon: 'information-outline', color: 'primary', fillColor: 'surface' },
  success: {
    icon: 'check-circle',
    color: 'success',
    fillColor: 'successContainer',
  },
  warning: { icon: 'alert', color: 'warning', fillColor: 'warningContainer' },
  error: { icon: 'alert-circle', color: 'error', fillColor: 'errorContainer' },
};

/** The theme colour of a value with each severity. */
export const SEVERITY_COLORS = {
  normal: 'onSurface',
  warning: 'warning',
  critical: 'error',
};

/** Returns the theme colours of a card of live values, which turn grey when they are stale. */
export const getLiveColors = isStale => ({
  fillColor: isStale ? 'staleSurface' : 'surface',
  getValueColor: (liveColor = 'onSurface') =>
    isStale ? 'onStaleSurface' : liveColor,
});
