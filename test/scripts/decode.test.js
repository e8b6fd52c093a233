import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readCaptureFile } from '../../scripts/captures/captureFile';
import { decodeNotifications } from '../../scripts/captures/decodeNotifications';
import {
  buildCellFrame,
  buildDeviceInfoFrame,
  buildFrame,
  buildUartResponse,
  HEALTHY_CELL_V,
} from '../protocol/jk/frameBuilders';
import { convertToHex } from '../support/convertToHex';

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'cellvane-decode-'));
});

afterEach(() => {
  fs.rmSync(directory, { recursive: true });
});

function writeCapture(fileName, notifications) {
  const filePath = path.join(directory, fileName);
  fs.writeFileSync(filePath, JSON.stringify({ notifications }));
  return filePath;
}

function runScript(scriptPath, ...scriptArguments) {
  return spawnSync(
    process.execPath,
    ['-r', 'esbuild-register', scriptPath, ...scriptArguments],
    {
      cwd: path.resolve(__dirname, '../..'),
      encoding: 'utf8',
    },
  );
}

describe('readCaptureFile', () => {
  test.each([
    '55aaeb',
    '55AAEB',
    '55 AA EB\n',
    '55:aa:eb',
    '55.AA.EB',
    '0x55, 0xAA, 0xEB',
  ])('parses %j', hex => {
    expect(
      readCaptureFile(writeCapture('capture.json', [hex])).notifications,
    ).toEqual([Uint8Array.of(0x55, 0xaa, 0xeb)]);
  });

  test.each(['55a', '55zz', '5 5', 55, null])(
    'names the index of the invalid notification %j',
    hex => {
      expect(() =>
        readCaptureFile(writeCapture('capture.json', ['55', hex])),
      ).toThrow('capture.json: notifications[1]');
    },
  );
});

describe('decodeNotifications', () => {
  const deadCellFrame = buildCellFrame('JK02_24S', { cellV: [3.3, 0.2] });

  test('counts decoded and dropped frames, and reports the last valid one', () => {
    const frames = [
      buildCellFrame('JK02_24S', { socPct: 1 }),
      buildCellFrame('JK02_24S', { socPct: 2 }),
      deadCellFrame,
    ];

    expect(decodeNotifications(frames)).toMatchObject({
      snapshot: { socPct: 2 },
      cellFrameCount: 2,
      droppedFrameCount: 1,
    });
  });

  test('decodes a faulty pack from a single frame', () => {
    expect(decodeNotifications([deadCellFrame])).toMatchObject({
      protocol: 'JK02_24S',
      snapshot: { cellV: [3.3, 0.2] },
      isImplausible: true,
      cellFrameCount: 1,
      droppedFrameCount: 0,
    });
  });

  test('decodes settings by the firmware version when there is no cell frame', () => {
    const frames = [
      buildDeviceInfoFrame({ fwVersion: '10.07' }),
      buildFrame(1, frame => frame.writeUInt32LE(16, 114)),
    ];

    expect(decodeNotifications(frames)).toMatchObject({
      protocol: 'JK02_24S',
      snapshot: null,
      settings: { cellCount: 16 },
    });
  });

  test('recognises a UART recording', () => {
    const response = buildUartResponse([
      0x79, 3, 1, 0x0c, 0xe4, 0x83, 0x01, 0x4a,
    ]);

    expect(decodeNotifications([response])).toMatchObject({
      protocol: 'UART_4E57',
      snapshot: { packV: 3.3 },
    });
  });
});

test('decode reports a bad file and still prints the next one', () => {
  const hex = convertToHex(buildCellFrame('JK02_32S'));

  const { status, stdout, stderr } = runScript(
    'scripts/decode.js',
    writeCapture('bad.json', undefined),
    writeCapture('good.json', [hex]),
  );

  expect(status).toBe(1);
  expect(stderr).toContain('bad.json: "notifications" must be an array');
  expect(JSON.parse(stdout)).toEqual({
    protocol: 'JK02_32S',
    deviceInfo: null,
    snapshot: expect.objectContaining({ cellV: HEALTHY_CELL_V }),
    settings: null,
    cellFrameCount: 1,
    droppedFrameCount: 0,
  });
});

test('test:captures fails on an empty directory', () => {
  expect(runScript('scripts/testCaptures.js', directory)).toMatchObject({
    status: 1,
    stdout: '0 passed, 1 failed\n',
  });
});
