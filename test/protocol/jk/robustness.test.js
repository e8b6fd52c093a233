import fc from 'fast-check';
import { createFrameAssembler } from '../../../src/protocol/jk/frameAssembler';
import { PROTOCOLS } from '../../../src/protocol/jk/protocols';
import { createStreamDecoder } from '../../../src/protocol/jk/streamDecoder';
import { createUartDecoder } from '../../../src/protocol/jk/uart';
import { splitBytes } from '../../support/splitBytes';
import { collectEvents } from './decoderEvents';
import {
  AT_LINE,
  buildAcknowledgement,
  buildCellFrame,
  buildDeviceInfoFrame,
  buildFrame,
  buildUartResponse,
} from './frameBuilders';

const PARAMETERS = { seed: 20240607, numRuns: 300 };
const UART_MEASUREMENTS = [0x79, 3, 1, 0x0c, 0xe4, 0x83, 0x01, 0x4a];

const noise = fc.uint8Array({ maxLength: 400, size: 'max' });
const chunkSize = fc.integer({ min: 1, max: 700 });

const intactMessage = fc.constantFrom(
  ...PROTOCOLS.map(protocol => buildCellFrame(protocol)),
  buildDeviceInfoFrame(),
  buildAcknowledgement(1),
  buildUartResponse(UART_MEASUREMENTS),
  AT_LINE,
);

const truncatedMessage = fc
  .tuple(intactMessage, fc.nat(299))
  .map(([bytes, length]) => bytes.slice(0, length));

const corruptMessage = fc
  .tuple(intactMessage, fc.nat(299), fc.nat(255))
  .map(([bytes, offset, value]) =>
    bytes.map((byte, index) => (index === offset ? value : byte)),
  );

/** Random content behind a valid header and checksum. */
const sealedNoise = fc.oneof(
  fc
    .tuple(fc.nat(6), noise)
    .map(([type, content]) =>
      buildFrame(type, frame => frame.set(content.subarray(0, 293), 6)),
    ),
  noise.map(content => buildUartResponse([...UART_MEASUREMENTS, ...content])),
);

const damagedStream = fc.array(
  fc.oneof(intactMessage, truncatedMessage, corruptMessage, sealedNoise, noise),
  { maxLength: 20, size: 'max' },
);

function measurePeakBufferSize(decoder, chunks) {
  return chunks.reduce((peakByteCount, chunk) => {
    decoder.push(chunk);
    return Math.max(peakByteCount, decoder.getBufferedByteCount());
  }, 0);
}

test.each([
  ['frame assembler', 302, createFrameAssembler],
  ['UART decoder', 512, createUartDecoder],
])(
  'the %s never throws and buffers fewer than %i bytes',
  (_, limit, createDecoder) => {
    fc.assert(
      fc.property(damagedStream, chunkSize, (parts, size) => {
        expect(
          measurePeakBufferSize(createDecoder(), splitBytes(parts, size)),
        ).toBeLessThan(limit);
      }),
      PARAMETERS,
    );
  },
);

test.each([
  ['stream decoder', createStreamDecoder],
  ['UART decoder', createUartDecoder],
])('the events of the %s do not depend on the chunking', (_, createDecoder) => {
  fc.assert(
    fc.property(damagedStream, chunkSize, (parts, size) => {
      expect(collectEvents(createDecoder(), splitBytes(parts, size))).toEqual(
        collectEvents(createDecoder(), parts),
      );
    }),
    PARAMETERS,
  );
});

test('the stream decoder never throws and emits only finite numbers', () => {
  fc.assert(
    fc.property(damagedStream, parts => {
      const numbers = collectEvents(createStreamDecoder(), parts)
        .flatMap(({ reading, values }) =>
          Object.values(reading ?? values ?? {}).flat(),
        )
        .filter(value => typeof value === 'number');

      expect(numbers.every(Number.isFinite)).toBe(true);
    }),
    PARAMETERS,
  );
});

test('an intact frame is reassembled after any damaged stream', () => {
  const frame = buildCellFrame('JK02_32S', { socPct: 77 });

  fc.assert(
    fc.property(damagedStream, chunkSize, (parts, size) => {
      const events = collectEvents(
        createFrameAssembler(),
        splitBytes([...parts, frame], size),
      );

      expect(events.at(-1)).toEqual({ type: 'frame', frame });
    }),
    PARAMETERS,
  );
});
