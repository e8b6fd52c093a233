export function convertToHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}
