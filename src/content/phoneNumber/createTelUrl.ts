/**
 * `number` is a bundled number or a result of parsePhoneNumber. An unencoded # would start the URL's
 * fragment, and the dialler would receive nothing.
 */
export function createTelUrl(number: string): string {
  return `tel:${encodeURIComponent(number.replace(/[^\d#]/g, ''))}`;
}
