import { MIN_BANK_PACK_COUNT } from '../../config/banks';

const REMOVE_PACK_SQL = `
  DELETE FROM bank_pack WHERE device_key = OLD.device_key;
  DELETE FROM bank WHERE
    (SELECT COUNT(*) FROM bank_pack WHERE bank_pack.bank_id = bank.id) < ${MIN_BANK_PACK_COUNT};`;

export const BANK_SCHEMA = [
  `CREATE TABLE bank (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL
  )`,

  `CREATE TABLE bank_pack (
    bank_id TEXT NOT NULL,
    device_key INTEGER NOT NULL,
    PRIMARY KEY (bank_id, device_key)
  ) WITHOUT ROWID`,

  `CREATE TRIGGER delete_bank_packs AFTER DELETE ON bank BEGIN
    DELETE FROM bank_pack WHERE bank_id = OLD.id;
  END`,

  `CREATE TRIGGER delete_device_from_banks AFTER DELETE ON device BEGIN
    ${REMOVE_PACK_SQL}
  END`,

  // A deleted device keeps its row while its history is kept.
  `CREATE TRIGGER delete_kept_device_from_banks AFTER UPDATE OF deleted_at ON device
  WHEN NEW.deleted_at IS NOT NULL BEGIN
    ${REMOVE_PACK_SQL}
  END`,
];
