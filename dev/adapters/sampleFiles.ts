import type { Bytes } from './InMemoryFileSystem';

const GREY_JPEG_BASE64 =
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AR//Z';

function encodeLatin1(text: string): Bytes {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

/** Returns a valid 8 × 8 JPEG. Decoders ignore `trailer`, which makes the checksum unique. */
export function createSampleJpeg(trailer: string = crypto.randomUUID()): Bytes {
  return encodeLatin1(atob(GREY_JPEG_BASE64) + trailer);
}

function formatPdfString(text: string): string {
  return `(${text.replace(/[^ -~]/g, '-').replace(/[\\()]/g, '\\$&')})`;
}

function formatPageContent(title: string, lines: string[]): string {
  const content = [
    'BT /Bold 13 Tf 56 786 Td (Roads and Buildings Division, Satara) Tj ET',
    '56 772 m 539 772 l S',
    `BT /Bold 20 Tf 56 730 Td ${formatPdfString(title)} Tj ET`,
    'BT /Regular 12 Tf 20 TL 56 710 Td',
    ...lines.map(line => `${formatPdfString(line)} '`),
    'ET',
  ].join('\n');
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Returns a valid A4 PDF. Each element of `pages` holds one page's lines of ASCII text. */
export function createSamplePdf(title: string, pages: string[][] = [[]]): Bytes {
  const firstPageObjectNumber = 5;
  const pageReferences = pages.map((_lines, index) => `${firstPageObjectNumber + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}]
      /MediaBox [0 0 595 842] /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...pages.flatMap((lines, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${firstPageObjectNumber + 2 * index + 1} 0 R >>`,
      formatPageContent(title, lines),
    ]),
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`;
  return encodeLatin1(`${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`);
}
