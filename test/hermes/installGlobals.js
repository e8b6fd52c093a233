/* global globalThis */

// The app's Hermes has `at`. Version 0.12 does not.
for (const { prototype } of [Array, String, Uint8Array]) {
  if (!prototype.at) {
    Object.defineProperty(prototype, 'at', {
      value(index) {
        return this[index < 0 ? this.length + index : index];
      },
    });
  }
}

// A phone takes Intl from its system and this VM has none, so both engines get this stand-in.
globalThis.Intl = {
  NumberFormat: class {
    constructor(locale, { maximumFractionDigits }) {
      this.format = value => value.toFixed(maximumFractionDigits);
    }
  },
  DateTimeFormat: class {
    constructor(locale, options) {
      this.format = timeMs => `${timeMs} as ${Object.keys(options)}`;
    }
  },
};
