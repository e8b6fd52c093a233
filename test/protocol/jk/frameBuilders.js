// These builders use literal offsets and none of the tables under test, so that a wrong offset in
// a table fails a test.

const CELL_LAYOUTS = {
  JK02_24S: { mask: 54, packV: 118, socPct: 141 },
  JK02_32S: { mask: 70, packV: 150, socPct: 173 },
};

export const HEALTHY_CELL_V = [3.301, 3.302, 3.303, 3.304];
export const AT_LINE = Buffer.from('AT\r\n');

function sumOf(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function writeChecksum(bytes) {
  bytes[bytes.length - 1] = sumOf(bytes.subarray(0, -1)) % 256;
  return bytes;
}

/** `writeContent` receives the frame as a Buffer. */
export function buildFrame(type, writeContent = () => {}) {
  const frame = Buffer.alloc(300);
  frame.set([0x55, 0xaa, 0xeb, 0x90, type]);
  writeContent(frame);
  return Uint8Array.from(writeChecksum(frame));
}

export function buildAcknowledgement(status) {
  const bytes = new Uint8Array(20);
  bytes.set([0xaa, 0x55, 0x90, 0xeb, 0xc8, 0x01, status]);
  return writeChecksum(bytes);
}

function writeJk04Cells(frame, cellV) {
  cellV.forEach((voltage, slot) => frame.writeFloatLE(voltage, 6 + 4 * slot));
  frame.writeUInt32LE(2 ** cellV.length - 1, 214);
}

function writeJk02Cells(frame, protocol, { cellV, packV, socPct }) {
  const layout = CELL_LAYOUTS[protocol];
  cellV.forEach((voltage, slot) =>
    frame.writeUInt16LE(Math.round(voltage * 1000), 6 + 2 * slot),
  );
  frame.writeUInt32LE(2 ** cellV.length - 1, layout.mask);
  frame.writeUInt32LE(Math.round(packV * 1000), layout.packV);
  frame[layout.socPct] = socPct;
  frame[287] = protocol === 'JK02_32S' ? 0xfe : 0;
}

export function buildCellFrame(
  protocol,
  {
    cellV = HEALTHY_CELL_V,
    packV = sumOf(cellV),
    socPct = 50,
    writeContent = () => {},
  } = {},
) {
  return buildFrame(2, frame => {
    if (protocol === 'JK04') {
      writeJk04Cells(frame, cellV);
    } else {
      writeJk02Cells(frame, protocol, { cellV, packV, socPct });
    }
    writeContent(frame);
  });
}

export function buildDeviceInfoFrame({
  model = 'JK_B2A8S20P',
  fwVersion = '11.48',
} = {}) {
  return buildFrame(3, frame => {
    frame.write(model, 6);
    frame.write('11.XW', 22);
    frame.write(fwVersion, 30);
    frame.write('House bank\0junk', 46);
    frame.write('7391', 62);
    frame.write('4052719000012345', 86);
    frame.write('Owner note', 102);
    frame.write('864209', 118);
    frame.write('Second note', 134);
    frame[150] = 0b00010000;
    frame[154] = 0b00000100;
  });
}

/** `payload` is the tagged values. */
export function buildUartResponse(payload) {
  const frame = Buffer.from([
    ...[0x4e, 0x57, 0, 0, 0, 0, 0, 0, 0x06, 0x00, 0x01],
    ...payload,
    ...[0, 0, 0, 0, 0x68, 0, 0, 0, 0],
  ]);
  frame.writeUInt16BE(frame.length - 2, 2);
  frame.writeUInt16BE(sumOf(frame) % 65536, frame.length - 2);
  return Uint8Array.from(frame);
}
