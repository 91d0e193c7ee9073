import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readTableFile } from './readTableFile';

const scoreHeader = (cells) => cells.filter((cell) => ['Date', 'Gallons'].includes(cell)).length;

function buildWorkbook() {
  const purchaseRow = [{ value: new Date('2026-08-03'), format: 'mm/dd/yyyy' }, 120.5];
  return writeExcelFile([
    { sheet: 'Summary', data: [['Statement']] },
    { sheet: 'August', data: [['Fuel'], [], ['Date', 'Gallons'], purchaseRow] },
  ]).toBuffer();
}

it("reads the dates and numbers of a workbook's sheet with the known header", async () => {
  const { table } = await readTableFile(await buildWorkbook(), scoreHeader);

  expect(table.records).toEqual([{ lineNumber: 4, cells: ['2026-08-03', '120.5'] }]);
});

it('refuses a truncated workbook', async () => {
  const bytes = (await buildWorkbook()).subarray(0, 500);

  await expect(readTableFile(bytes, scoreHeader)).rejects.toMatchObject({ code: 'unreadable_workbook' });
});

it("refuses a workbook with a value in a sheet's last cell", async () => {
  const files = unzipSync(await buildWorkbook());
  files['xl/worksheets/sheet1.xml'] = strToU8(
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
  );

  await expect(readTableFile(Buffer.from(zipSync(files)), scoreHeader)).rejects.toMatchObject({
    code: 'unreadable_workbook',
  });
});

it.each(['\n', ',\n'])('keeps line numbers after 600,000 rows of %j', async (blankRow) => {
  const { table } = await readTableFile(
    Buffer.from(`Date,Gallons,State\n${blankRow.repeat(600_000)}2026-08-03,1,IL`),
    scoreHeader,
  );

  expect(table.records).toMatchObject([{ lineNumber: 600_002 }]);
});

it('refuses more than 20,000 rows', async () => {
  const bytes = Buffer.from(`Date,Gallons\n${'1,1\n'.repeat(20_000)}`);

  await expect(readTableFile(bytes, scoreHeader)).rejects.toMatchObject({ code: 'import_too_large' });
});
