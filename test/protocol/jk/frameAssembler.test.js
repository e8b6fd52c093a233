import { createFrameAssembler } from '../../../src/protocol/jk/frameAssembler';
import { splitBytes } from '../../support/splitBytes';
import { collectEvents } from './decoderEvents';
import {
  AT_LINE,
  buildAcknowledgement,
  buildCellFrame,
  buildFrame,
  writeChecksum,
} from './frameBuilders';

const BAD_FRAME = { type: 'badFrame' };
const firstFrame = buildCellFrame('JK02_32S', { socPct: 41 });
const secondFrame = buildCellFrame('JK02_32S', { socPct: 42 });
const firstEvent = { type: 'frame', frame: firstFrame };
const secondEvent = { type: 'frame', frame: secondFrame };

function assembleChunks(chunks) {
  return collectEvents(createFrameAssembler(), chunks);
}

/** A frame that lost its last bytes, adjusted so that the spliced 300 bytes pass the checksum. */
function buildValidSplice(lostByteCount, followingBytes) {
  const truncatedFrame = firstFrame.slice(0, 300 - lostByteCount);
  const splice = Buffer.concat([truncatedFrame, followingBytes], 300);
  const actualChecksum = splice[299];
  truncatedFrame[5] += actualChecksum - writeChecksum(splice)[299];
  return [truncatedFrame, followingBytes];
}

test.each([1, 3, 20, 128, 150, 384, 600])(
  'reassembles frames from %i-byte chunks',
  size => {
    expect(assembleChunks(splitBytes([firstFrame, secondFrame], size))).toEqual(
      [firstEvent, secondEvent],
    );
  },
);

test('skips AT lines without counting a bad frame', () => {
  const chunks = splitBytes(
    [AT_LINE, firstFrame, AT_LINE, AT_LINE, secondFrame],
    128,
  );

  expect(assembleChunks(chunks)).toEqual([firstEvent, secondEvent]);
});

test('skips the tail of a frame from before the connection', () => {
  expect(assembleChunks([firstFrame.slice(200), secondFrame])).toEqual([
    secondEvent,
  ]);
});

test('separates a frame and an acknowledgement in one notification', () => {
  expect(
    assembleChunks(splitBytes([firstFrame, buildAcknowledgement(2)], 320)),
  ).toEqual([firstEvent, { type: 'acknowledgement', status: 2 }]);
});

test('ignores an acknowledgement with a wrong checksum', () => {
  const acknowledgement = buildAcknowledgement(1);
  acknowledgement[19] += 1;

  expect(assembleChunks([acknowledgement, firstFrame])).toEqual([firstEvent]);
});

test('ignores an echoed command', () => {
  const command = buildAcknowledgement(1);
  command[4] = 0x96;

  expect(assembleChunks([writeChecksum(command)])).toEqual([]);
});

test('drops a frame with a wrong checksum and continues', () => {
  const corruptFrame = firstFrame.slice();
  corruptFrame[100] += 1;

  expect(assembleChunks([corruptFrame, secondFrame])).toEqual([
    BAD_FRAME,
    secondEvent,
  ]);
});

test.each([2, 3, 4, 20, 128])(
  'drops a frame that lost %i bytes although the splice passes the checksum',
  lostByteCount => {
    const chunks = splitBytes(buildValidSplice(lostByteCount, secondFrame), 20);

    expect(assembleChunks(chunks)).toEqual([BAD_FRAME, secondEvent]);
  },
);

test('drops a frame whose lost bytes were replaced by an acknowledgement', () => {
  expect(assembleChunks(buildValidSplice(20, buildAcknowledgement(1)))).toEqual(
    [BAD_FRAME, { type: 'acknowledgement', status: 1 }],
  );
});

test.each([0x55, 0xaa])(
  'emits a frame at once when its checksum %i could start a header',
  checksum => {
    const frame = buildFrame(2, bytes => {
      bytes[5] = checksum - buildFrame(2)[299];
    });

    expect(frame[299]).toBe(checksum);
    expect(assembleChunks([frame])).toEqual([{ type: 'frame', frame }]);
  },
);

test('discards an incomplete frame on reset', () => {
  const assembler = createFrameAssembler();
  assembler.push(firstFrame.slice(0, 100));

  assembler.reset();

  expect(assembler.push(secondFrame)).toEqual([secondEvent]);
});
