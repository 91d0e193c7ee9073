// The entry point of the thread that `readWorkbook` starts. `workerData` holds the file's bytes.
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/universal';
import type { TableRecord } from './findTable';

export interface Sheet {
  name: string;
  records: TableRecord[];
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return String(value ?? '').replaceAll('\0', '');
}

async function postSheets(): Promise<void> {
  const sheets = (await readExcelFile(workerData)).map(({ sheet, data }): Sheet => {
    const records = data.map((row, index) => ({ lineNumber: index + 1, cells: row.map(formatCell) }));
    return { name: sheet, records: records.filter(({ cells }) => cells.some((cell) => cell !== '')) };
  });
  parentPort?.postMessage(sheets);
}

// A rejection ends the thread and reaches its parent as an error event.
void postSheets();
