import { readSheet } from 'read-excel-file/universal';
import { readPdfPages } from '../../../../../dev/testing/server/readPdfPages';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';

export function downloadWorkbook(user, month) {
  return requireSuccess(user.api.get(`/reports/monthly?month=${month}&format=xlsx`));
}

/** Resolves the rows below the header, keyed by column title. */
export async function downloadWorkbookRows(user, month) {
  const rows = await readSheet(new Uint8Array(await downloadWorkbook(user, month)).buffer);
  const [titles, ...bodyRows] = rows.slice(rows.findIndex(row => row[0] === 'Sr. no.'));
  return bodyRows.map(row => Object.fromEntries(titles.map((title, index) => [title, row[index]])));
}

export async function downloadProjectRow(user, month, project) {
  const rows = await downloadWorkbookRows(user, month);
  return rows.find(row => row.Code === project.code);
}

export async function downloadMonthlyPages(user, month) {
  return readPdfPages(
    await requireSuccess(user.api.get(`/reports/monthly?month=${month}&format=pdf`)),
  );
}

export async function downloadProjectText(user, project) {
  return readPdfPages(await requireSuccess(user.api.get(`/projects/${project.id}/report`))).join(
    ' ',
  );
}
