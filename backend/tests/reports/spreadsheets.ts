import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

export function parseCsvRows(content: Buffer) {
  return Papa.parse<Record<string, string>>(content.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** Returns each sheet's rows, keyed by column header, by sheet name. */
export async function parseXlsxRows(content: Buffer) {
  const sheets = await readExcelFile(content);
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, ...rows] }) => [
      sheet,
      rows.map((cells) =>
        Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
      ),
    ]),
  );
}
