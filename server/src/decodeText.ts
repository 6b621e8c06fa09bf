const detectOptions = {
  includeEncodings: ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'MacRoman'],
  // The default of 200,000 can end before the first byte that is not ASCII.
  maxBytes: Number.MAX_SAFE_INTEGER,
};

/** Decodes text whose encoding is unknown. */
export async function decodeText(bytes: Buffer): Promise<string> {
  const { default: iconv } = await import('iconv-lite');
  const { chardet } = await import('jschardet');
  return iconv.decode(bytes, chardet.detect(bytes, detectOptions).encoding ?? 'UTF-8');
}
