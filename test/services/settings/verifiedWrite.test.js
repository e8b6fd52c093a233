import { decodeSettings } from '../../../src/protocol/jk/settingsDecoder';
import { writeAndVerify } from '../../../src/services/settings/verifiedWrite';
import { DEFAULT_SETTINGS } from '../../../src/simulator/defaultSettings';
import { encodeSettingsFrame } from '../../../src/simulator/frameEncoder';

const PROTOCOL = 'JK02_24S';
const UNDECODED_OFFSET = 200;

function createRead(values) {
  const frame = encodeSettingsFrame(PROTOCOL, {
    ...DEFAULT_SETTINGS,
    ...values,
  });
  return {
    ...decodeSettings(frame, PROTOCOL, null),
    protocol: PROTOCOL,
    frame,
  };
}

function writeWithReadBack({ previousRead, change, read }) {
  const session = {
    async sendCommand(bytes, { assertAllowed }) {
      assertAllowed();
      return 1;
    },
    readSettings: async () => read,
  };
  return writeAndVerify({
    session,
    previousRead,
    change,
    assertWriteAllowed() {},
  });
}

test('a changed byte outside every known setting is a side effect', async () => {
  const read = createRead({ balanceStartV: 3.4 });
  read.frame[UNDECODED_OFFSET] = 1;

  const result = await writeWithReadBack({
    previousRead: createRead({ balanceStartV: 3.3 }),
    change: { key: 'balanceStartV', oldValue: 3.3, newValue: 3.4 },
    read,
  });

  expect(result).toMatchObject({
    status: 'applied',
    failureCode: 'sideEffect',
  });
});

test('an old value within half a step of the new one does not confirm the write', async () => {
  const read = createRead({ designCapacityAh: 280.4 });

  const result = await writeWithReadBack({
    previousRead: read,
    change: { key: 'designCapacityAh', oldValue: 280.4, newValue: 280 },
    read,
  });

  expect(result).toMatchObject({
    status: 'notApplied',
    failureCode: 'dropped',
  });
});
