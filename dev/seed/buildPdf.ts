import iconv from 'iconv-lite';

export interface PdfPage {
  title: string;
  /** Up to 30 lines of up to 80 characters. A tab starts the next of four columns. */
  lines: string[];
}

const marginPoints = 56;
const columnWidthPoints = 124;
const lineHeightPoints = 22;

function drawText(text: string, font: string, x: number, y: number): string {
  return `BT ${font} Tf ${x} ${y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`;
}

function buildContentStream({ title, lines }: PdfPage): string {
  const cells = lines.flatMap((line, lineIndex) =>
    line.split('\t').map((cell, columnIndex) => {
      const x = marginPoints + columnIndex * columnWidthPoints;
      return drawText(cell, '/Regular 12', x, 690 - lineIndex * lineHeightPoints);
    }),
  );
  const operators = [
    '0.02 0.31 0.23 rg 0 742 595 100 re f',
    '0.99 0.83 0.3 rg 0 736 595 6 re f',
    `1 g ${drawText(title, '/Bold 24', marginPoints, 780)}`,
    '0.1 g',
    ...cells,
  ].join('\n');
  return `<< /Length ${operators.length} >>\nstream\n${operators}\nendstream`;
}

function buildFont(baseFont: string): string {
  return `<< /Type /Font /Subtype /Type1 /BaseFont /${baseFont} /Encoding /WinAnsiEncoding >>`;
}

/** Objects 1 and 2 are the catalog and the page tree; each page adds itself and its content. */
function buildObjects(pages: PdfPage[]): string[] {
  const pageReferences = pages.map((_page, index) => `${3 + index * 2} 0 R`).join(' ');
  const fonts = `/Regular ${buildFont('Helvetica')} /Bold ${buildFont('Helvetica-Bold')}`;
  const pageDefaults = `/MediaBox [0 0 595 842] /Resources << /Font << ${fonts} >> >>`;
  return [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} ${pageDefaults} >>`,
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${4 + index * 2} 0 R >>`,
      buildContentStream(page),
    ]),
  ];
}

/** Writes an A4 PDF. Windows-1252 has one byte a character, so string lengths are byte offsets. */
export function buildPdf(pages: PdfPage[]): Buffer {
  let body = '%PDF-1.4\n';
  const crossReferences = ['0000000000 65535 f \n'];
  for (const [index, object] of buildObjects(pages).entries()) {
    crossReferences.push(`${String(body.length).padStart(10, '0')} 00000 n \n`);
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const entryCount = crossReferences.length;
  const table = `xref\n0 ${entryCount}\n${crossReferences.join('')}`;
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return iconv.encode(body + table + trailer, 'windows-1252');
}
