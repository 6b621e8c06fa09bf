/** Returns the `tel:` URL of a typed number. The "(0)" after a country code is not dialled. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^((?:\+|00)[\d .-]+)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}
