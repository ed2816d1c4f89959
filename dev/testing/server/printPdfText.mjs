// Reads a PDF from standard input and prints the text of each page as a JSON array.
import process from 'node:process';
import { arrayBuffer } from 'node:stream/consumers';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = await arrayBuffer(process.stdin);
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pageTexts = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  pageTexts.push(
    items
      .map(item => item.str)
      .join(' ')
      .replace(/\s+/g, ' '),
  );
}
process.stdout.write(JSON.stringify(pageTexts));
