/** Concatenates `parts` and splits the result into chunks of `chunkSize` bytes. */
export function splitBytes(parts, chunkSize) {
  const bytes = Buffer.concat(parts.map(part => Uint8Array.from(part)));
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    chunks.push(Uint8Array.from(bytes.subarray(offset, offset + chunkSize)));
  }
  return chunks;
}
