/** @returns {import('../../src/types/logger').KeyValueStorage} Backed by NVS. */
export function openKeyValueStorage(keyValue) {
  const domain = keyValue.open({ path: 'cellvane', format: 'string' });
  return {
    get: key => JSON.parse(domain.read(key) ?? 'null'),
    set: (key, value) => domain.write(key, JSON.stringify(value)),
  };
}
