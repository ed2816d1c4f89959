import type { Content, CustomTableLayout, PageOrientation } from 'pdfmake/interfaces';
import type { ReportOrigin } from '../application/ReportTask';
import { buildText, PDF_FONTS } from './pdfText';
import { COLORS, DEPARTMENT_NAME, formatOrigin, SIGNATURE_LABELS } from './reportStyle';

const FONT_PATHS = Object.values(PDF_FONTS).flatMap(font => [font.normal, font.bold]);
const FOOTER_HEIGHT = 42;
const SIGNATURE_WIDTH = 140;

/** Lengths are in points. */
interface PdfOptions {
  title: string;
  origin: ReportOrigin;
  orientation: PageOrientation;
  margin: number;
  fontSize: number;
  content: Content[];
}

export function buildLetterhead(title: string, details: string[]): Content {
  return {
    layout: {
      hLineWidth: lineIndex => (lineIndex === 0 ? 0 : 1.25),
      hLineColor: () => COLORS.accent,
      vLineWidth: () => 0,
      paddingLeft: () => 0,
      paddingRight: () => 0,
      paddingBottom: () => 7,
    },
    table: {
      widths: ['auto', '*'],
      body: [
        [
          [
            {
              text: DEPARTMENT_NAME.toUpperCase(),
              fontSize: 8,
              bold: true,
              characterSpacing: 0.8,
              color: COLORS.accent,
            },
            { text: title, fontSize: 16, bold: true, marginTop: 2 },
          ],
          {
            stack: details.map(detail => buildText(detail)),
            fontSize: 8,
            lineHeight: 1.1,
            alignment: 'right',
            color: COLORS.secondaryText,
            margin: [16, 9, 0, 0],
          },
        ],
      ],
    },
    marginBottom: 10,
  };
}

export function createGridLayout(padding: number): CustomTableLayout {
  return {
    hLineWidth: () => 0.4,
    vLineWidth: () => 0.4,
    hLineColor: () => COLORS.border,
    vLineColor: () => COLORS.border,
    paddingLeft: () => padding,
    paddingRight: () => padding,
    paddingTop: () => 3,
    paddingBottom: () => 3,
  };
}

interface Statistic {
  label: string;
  value: string;
}

export function buildStatisticTiles(statistics: Statistic[]): Content {
  return {
    layout: {
      hLineWidth: () => 0,
      vLineWidth: lineIndex => (lineIndex === 0 || lineIndex === statistics.length ? 0 : 5),
      vLineColor: () => 'white',
    },
    table: {
      widths: statistics.map(() => '*'),
      body: [
        statistics.map(({ label, value }) => ({
          stack: [
            { text: label, fontSize: 7, color: COLORS.secondaryText },
            { text: value, fontSize: 12, bold: true, marginTop: 1 },
          ],
          fillColor: COLORS.subtleFill,
          margin: 4,
        })),
      ],
    },
    marginBottom: 10,
  };
}

export function buildSignatureLines(): Content {
  const signatures = SIGNATURE_LABELS.map((label): Content => ({
    stack: [
      { canvas: [{ type: 'line', x1: 0, y1: 0, x2: SIGNATURE_WIDTH, y2: 0, lineWidth: 0.5 }] },
      { text: label, fontSize: 8, marginTop: 4 },
    ],
    alignment: 'center',
  }));
  // The margin is inside the block, so the room to sign moves to a new page with it.
  return { stack: [{ columns: signatures, marginTop: 46 }], unbreakable: true };
}

export async function renderPdf(options: PdfOptions): Promise<Buffer> {
  const { title, origin, orientation, margin, fontSize, content } = options;
  const buildFooter = (pageNumber: number, pageCount: number): Content => ({
    columns: [
      buildText(`${title} · ${formatOrigin(origin)}`),
      { text: `Page ${pageNumber} of ${pageCount}`, width: 80, alignment: 'right' },
    ],
    fontSize: 7,
    color: COLORS.secondaryText,
    margin: [margin, 12, margin, 0],
  });
  // pdfmake depends on a package that only Node's ES module loader resolves.
  const { default: pdfMake } = await import('pdfmake');
  pdfMake.setFonts(PDF_FONTS);
  pdfMake.setUrlAccessPolicy(() => false);
  pdfMake.setLocalAccessPolicy(filePath => FONT_PATHS.includes(filePath));
  return pdfMake
    .createPdf({
      info: { title, creator: 'Kosmark' },
      language: 'en-IN',
      pageSize: 'A4',
      pageOrientation: orientation,
      pageMargins: [margin, margin, margin, FOOTER_HEIGHT],
      defaultStyle: { font: 'Latin', fontSize, color: COLORS.text },
      content,
      footer: buildFooter,
    })
    .getBuffer();
}
