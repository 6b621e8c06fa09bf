const detectEncodings = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'MacRoman'];
/** Even, so that a sample of UTF-16 starts at a code unit. */
const sampleAlignmentBytes = 65_536;

/** jschardet reads only 200,000 bytes, so the sample starts near the first byte that is not ASCII. */
function selectSample(bytes: Buffer): Buffer {
  const index = Math.max(
    bytes.findIndex(byte => byte > 0x7f),
    0,
  );
  return bytes.subarray(index - (index % sampleAlignmentBytes));
}

/** Decodes text whose encoding is unknown. */
export async function decodeText(bytes: Buffer): Promise<string> {
  const { default: iconv } = await import('iconv-lite');
  const { default: jschardet } = await import('jschardet');
  const { encoding } = jschardet.detect(selectSample(bytes), { detectEncodings });
  return iconv.decode(bytes, encoding ?? 'UTF-8');
}
