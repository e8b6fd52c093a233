/** The bytes of a Bluetooth packet that are not payload: a notification or a write carries at most MTU − 3. */
export const ATT_HEADER_LENGTH = 3;
