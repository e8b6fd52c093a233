import { randomBytes } from 'crypto';
import { createSimulatedFlash } from '../../../src/simulator/simulatedStorage';

const FIFO_LENGTH = 128;
const BYTES_PER_MS = 11;
const MAX_KEY_LENGTH = 15;

export function createFakeTimeModules(clock, initialTicks = 0) {
  const startTimeMs = clock.now();
  const Timer = {
    set: clock.setTimeout,
    clear: clock.clearTimeout,
    repeat(callback, periodMs) {
      clock.setTimeout(() => {
        callback();
        Timer.repeat(callback, periodMs);
      }, periodMs);
    },
  };
  const Time = {
    get ticks() {
      return (initialTicks + clock.now() - startTimeMs) | 0;
    },
    delta: (start, end) => (end - start) | 0,
  };
  return { Time, Timer };
}

export function createFakeFlashStorage() {
  const flash = createSimulatedFlash(4);
  const partition = {
    status: () => ({ blocks: flash.sectorCount }),
    read: (byteCount, offset) => flash.read(offset, byteCount).buffer,
    write: (bytes, offset) => flash.write(offset, bytes),
    eraseBlock(startIndex, endIndex) {
      for (let index = startIndex; index < endIndex; index++) {
        flash.eraseSector(index);
      }
    },
  };
  return { open: ({ path }) => ({ log: partition }[path]) };
}

export function createFakeKeyValue() {
  const texts = new Map();
  const domain = {
    read: key => texts.get(key),
    write(key, text) {
      if (key.length > MAX_KEY_LENGTH) {
        throw new Error('ESP_ERR_NVS_KEY_TOO_LONG');
      }
      texts.set(key, text);
    },
  };
  return { open: ({ format }) => ({ string: domain }[format]) };
}

/** A write reaches the card only when its file is closed. */
export function createFakeFiles() {
  const contents = new Map();
  return {
    status: path => ({
      size: contents.get(path)?.length,
      isFile: () => contents.has(path),
    }),

    openFile({ path, mode }) {
      if (mode !== 'w+' && !contents.has(path)) {
        throw new Error('No such file or directory');
      }
      const bytes = mode === 'w+' ? [] : [...contents.get(path)];
      return {
        read: (byteCount, offset) =>
          Uint8Array.from(bytes.slice(offset, offset + byteCount)).buffer,
        write: (newBytes, offset) =>
          bytes.splice(offset, newBytes.length, ...newBytes),
        close: () => contents.set(path, bytes),
      };
    },
  };
}

/** Bytes arrive at 115,200 baud, and the FIFO is cleared when it overflows. */
export function createFakeSerialClass(clock, openBmsPort) {
  let isInUse = false;

  return class Serial {
    fifo = [];

    constructor() {
      if (isInUse) {
        throw new Error('in use');
      }
      isInUse = true;
      this.port = openBmsPort(bytes => this.receiveBytes(bytes));
    }

    receiveBytes(bytes) {
      this.fifo.push(...bytes.subarray(0, BYTES_PER_MS));
      if (this.fifo.length > FIFO_LENGTH) {
        this.fifo = [];
      }
      if (bytes.length > BYTES_PER_MS) {
        clock.setTimeout(
          () => this.receiveBytes(bytes.subarray(BYTES_PER_MS)),
          1,
        );
      }
    }

    read() {
      if (this.port === null) {
        throw new Error('closed');
      }
      return this.fifo.length === 0
        ? undefined
        : Uint8Array.from(this.fifo.splice(0)).buffer;
    }

    write(bytes) {
      this.port.write(bytes);
    }

    close() {
      this.port.close();
      this.port = null;
      isInUse = false;
    }
  };
}

export function createFakeDigitalClass() {
  return class Digital {
    static InputPullUp = 1;
    static Falling = 2;

    constructor({ mode, edge, onReadable }) {
      if (mode === Digital.InputPullUp && edge === Digital.Falling) {
        Digital.triggerEdge = level => onReadable.call({ read: () => level });
      }
    }
  };
}

export class FakeRandom {
  read(byteCount) {
    return Uint8Array.from(randomBytes(byteCount)).buffer;
  }
}
