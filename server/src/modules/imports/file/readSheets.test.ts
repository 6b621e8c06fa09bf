import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';

import { buildWorkbookFile, type ImportFile } from '@dev/testing/factories/importFiles';

import { readSheets } from './readSheets';

async function readCells(file: ImportFile) {
  return (await readSheets(file)).flatMap(sheet => sheet.rows.map(row => row.cells));
}

function editEntry(file: ImportFile, path: string, pattern: RegExp, replacement: string) {
  const entries = unzipSync(file.content);
  const xml = strFromU8(entries[path] ?? new Uint8Array()).replace(pattern, replacement);
  return { ...file, content: Buffer.from(zipSync({ ...entries, [path]: strToU8(xml) })) };
}

it.each(['utf8', 'utf16le', 'utf16be', 'windows-1252', 'macintosh'])(
  'decodes a short list in %s without a byte order mark',
  async encoding => {
    const content = iconv.encode(
      'Naam,Team,Rol\nDaniëlle Dekker,Heren 2,speler\nAnna Hendriks,Heren 2,speler',
      encoding,
    );

    expect(await readCells({ name: 'list.csv', content })).toContainEqual([
      'Daniëlle Dekker',
      'Heren 2',
      'speler',
    ]);
  },
);

it.each(['utf8', 'windows-1252'])(
  'decodes %s whose first accent follows 300 kB of ASCII',
  async encoding => {
    const content = iconv.encode(
      `${'Anna Hendriks,Heren 2,speler\n'.repeat(11_000)}Renée Kok,Heren 2,speler`,
      encoding,
    );

    expect((await readCells({ name: 'list.csv', content })).at(-1)?.[0]).toBe('Renée Kok');
  },
);

it('repeats a merged cell in each of its rows, and not in its other columns', async () => {
  const rows = [
    ['Members', ''],
    ['MO14-1', 'Isa'],
    ['', 'Eva'],
    ['', 'Bram'],
  ];

  const cells = await readCells(buildWorkbookFile({ list: { rows, merges: ['A1:B1', 'A2:A3'] } }));

  expect(cells).toEqual([
    ['Members', ''],
    ['MO14-1', 'Isa'],
    ['MO14-1', 'Eva'],
    ['', 'Bram'],
  ]);
});

it('reads a cell that stores its date as ISO text', async () => {
  const file = buildWorkbookFile({ list: { rows: [['Date']] } });
  const isoCell = '<c r="A1" t="d"><v>2027-03-27T10:15:00</v></c>';

  const cells = await readCells(editEntry(file, 'xl/worksheets/sheet1.xml', /<c .*<\/c>/, isoCell));

  expect(cells).toEqual([['2027-03-27 10:15']]);
});

it('omits a chart sheet', async () => {
  const file = buildWorkbookFile({ chart: { rows: [['Axis']] }, list: { rows: [['Name']] } });

  const cells = await readCells(
    editEntry(
      file,
      'xl/_rels/workbook.xml.rels',
      /relationships\/worksheet/,
      'relationships/chartsheet',
    ),
  );

  expect(cells).toEqual([['Name']]);
});
