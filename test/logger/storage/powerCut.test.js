import { openFlashRing } from '../../../src/logger/storage/flashRing';
import {
  ERASED_BYTE,
  SECTOR_LENGTH,
  getSequence,
} from '../../../src/logger/storage/sector';
import { encodeRecord } from '../../../src/protocol/logger/record';
import { listSequences } from '../../support/loggerHarness';

const LOG_ID = 7;
const SECTOR_COUNT = 3;
const RECORDS_PER_SECTOR = 41;

const RECORDS = listSequences(0, 200).map(sequence =>
  encodeRecord({
    sequence,
    bootId: 1,
    targetId: 1,
    ts: sequence * 60000,
    intervalS: 60,
    packV: 105.6,
    currentA: -1,
    socPct: 50,
    tempsC: [],
    cellV: Array(32).fill(3.3),
    alarms: [],
  }),
);

/** Creates NOR flash over `memory` that loses power once it has changed `byteBudget` bytes. */
function createInterruptedFlash(
  memory,
  { byteBudget = Infinity, isEraseReversed = false } = {},
) {
  let remainingCount = byteBudget;

  function changeBytes(byteCount, changeByte) {
    for (let index = 0; index < byteCount; index++) {
      if (remainingCount-- <= 0) {
        throw new Error('power cut');
      }
      changeByte(index);
    }
  }

  return {
    sectorCount: SECTOR_COUNT,
    read: (offset, byteCount) => memory.slice(offset, offset + byteCount),
    write: (offset, bytes) =>
      changeBytes(
        bytes.length,
        index => (memory[offset + index] &= bytes[index]),
      ),
    eraseSector: sectorIndex =>
      changeBytes(SECTOR_LENGTH, index => {
        const offset = isEraseReversed ? SECTOR_LENGTH - 1 - index : index;
        memory[sectorIndex * SECTOR_LENGTH + offset] = ERASED_BYTE;
      }),
  };
}

const openRing = (memory, options) =>
  openFlashRing(createInterruptedFlash(memory, options), LOG_ID);
const readSequences = memory =>
  [...openRing(memory).iterateRecords(0)].map(getSequence);

function createMemory(recordCount) {
  const memory = new Uint8Array(SECTOR_COUNT * SECTOR_LENGTH).fill(ERASED_BYTE);
  RECORDS.slice(1, recordCount + 1).forEach(openRing(memory).appendRecord);
  return memory;
}

/** Returns false if the power was cut first. */
function tryAppend(memory, sequence, options) {
  try {
    openRing(memory, options).appendRecord(RECORDS[sequence]);
    return true;
  } catch {
    return false;
  }
}

const FULL_RING_COUNT = SECTOR_COUNT * RECORDS_PER_SECTOR;

test.each([
  { name: 'the first record', recordCount: 0, firstKept: 1 },
  { name: 'a record inside a sector', recordCount: 50, firstKept: 1 },
  {
    name: 'a record that overwrites the oldest sector',
    recordCount: FULL_RING_COUNT,
    firstKept: RECORDS_PER_SECTOR + 1,
  },
  {
    name: 'a record whose erase runs backwards',
    recordCount: FULL_RING_COUNT,
    firstKept: RECORDS_PER_SECTOR + 1,
    isEraseReversed: true,
  },
])(
  'a power cut at any byte of $name loses at most that record',
  ({ recordCount, firstKept, isEraseReversed }) => {
    const initialMemory = createMemory(recordCount);
    let byteBudget = 0;

    for (; ; byteBudget++) {
      const memory = initialMemory.slice();
      if (tryAppend(memory, recordCount + 1, { byteBudget, isEraseReversed })) {
        break;
      }
      const ring = openRing(memory);
      const nextSequence = ring.getNewestSequence() + 1;
      ring.appendRecord(RECORDS[nextSequence]);

      expect(nextSequence).toBeGreaterThan(recordCount);
      expect(readSequences(memory).join()).toBe(
        listSequences(firstKept, nextSequence).join(),
      );
    }
    expect(byteBudget).toBeGreaterThan(RECORDS[1].length);
  },
);

test('repeated power cuts in the first record of a sector consume no further sector', () => {
  const memory = createMemory(RECORDS_PER_SECTOR);

  for (let cutCount = 0; cutCount < 10; cutCount++) {
    tryAppend(memory, RECORDS_PER_SECTOR + 1, {
      byteBudget: SECTOR_LENGTH + 50,
    });
  }

  expect(readSequences(memory)).toEqual(listSequences(1, RECORDS_PER_SECTOR));
});

test('a damaged record costs the rest of its sector and no other', () => {
  const memory = createMemory(100);

  memory[8 + 10 * (RECORDS[1].length + 4) + 40] ^= 1;

  expect(readSequences(memory)).toEqual([
    ...listSequences(1, 10),
    ...listSequences(RECORDS_PER_SECTOR + 1, 100),
  ]);
});
