/** @type {import('../../types/battery').Protocol[]} */
export const PROTOCOLS = ['JK02_24S', 'JK02_32S', 'JK04'];
