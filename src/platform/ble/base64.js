/* global atob, btoa */

export const encodeBase64 = bytes => btoa(String.fromCharCode(...bytes));

export function decodeBase64(base64Text) {
  const binaryText = atob(base64Text);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}
