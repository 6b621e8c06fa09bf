/** Returns a file for `Phone.pickFile`. */
export function buildCsvFile(
  name: string,
  lines: string[],
): { name: string; mimeType: string; buffer: Buffer } {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}
