import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns the text of each page. pdf.js runs in its own process, because Jest cannot load it. */
export function readPdfPages(pdf: Uint8Array): string[] {
  const scriptPath = path.join(__dirname, 'printPdfText.mjs');
  return JSON.parse(execFileSync(process.execPath, [scriptPath], { input: pdf, encoding: 'utf8' }));
}
