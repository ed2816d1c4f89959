import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { ReportOrigin } from '../../application/ReportTask';
import { COLORS, formatOrigin } from '../reportStyle';
import type { Drawing, PdfDocument, PdfElement, Row, Section } from './elements';
import { loadHarfBuzz } from './harfBuzzFonts';
import { layOutRow } from './layOutRow';
import { paginateSections } from './paginateSections';

const FOOTER_HEIGHT = 40;
const PAGE_NUMBER_WIDTH = 70;

/** A4 pages, in points. */
export const PAGE_FORMATS = {
  portrait: { height: 842, margin: 40, contentWidth: 515 },
  landscape: { height: 595, margin: 24, contentWidth: 794 },
};

interface PdfContent {
  title: string;
  origin: ReportOrigin;
  orientation: keyof typeof PAGE_FORMATS;
  sections: Section[];
}

function buildFooter({ title, origin }: PdfContent, pageLabel: string, width: number): Row {
  return {
    fontSize: 7,
    color: COLORS.secondaryText,
    paddingY: 9,
    cells: [
      {
        width: width - PAGE_NUMBER_WIDTH,
        paragraphs: [{ text: `${title} · ${formatOrigin(origin)}` }],
      },
      { width: PAGE_NUMBER_WIDTH, paragraphs: [{ text: pageLabel }], alignment: 'right' },
    ],
  };
}

function layOutElements(document: PdfDocument, elements: PdfElement[]): Drawing[] {
  return elements.flatMap(element => ('cells' in element ? layOutRow(document, element) : element));
}

function drawStack(document: PdfDocument, drawings: Drawing[], left: number, top: number): void {
  let y = top;
  for (const drawing of drawings) {
    document.save().translate(left, y);
    drawing.drawContent(document);
    document.restore();
    y += drawing.height;
  }
}

/** Paginates before drawing, so that only one page's drawing commands are in memory at a time. */
export async function renderPdf(content: PdfContent): Promise<Buffer> {
  await loadHarfBuzz();
  const { height, margin, contentWidth } = PAGE_FORMATS[content.orientation];
  const document = new PDFDocument({
    size: 'A4',
    layout: content.orientation,
    autoFirstPage: false,
    lang: 'en-IN',
    info: { Title: content.title, Creator: 'Kosmark' },
  });
  const sections = content.sections.map(({ header = [], groups }) => ({
    header: layOutElements(document, header),
    groups: groups.map(group => layOutElements(document, group)),
  }));
  const pages = paginateSections(sections, height - margin - FOOTER_HEIGHT);
  pages.forEach((drawings, index) => {
    const footer = buildFooter(content, `Page ${index + 1} of ${pages.length}`, contentWidth);
    document.addPage();
    drawStack(document, drawings, margin, margin);
    drawStack(document, layOutRow(document, footer), margin, height - FOOTER_HEIGHT);
  });
  document.end();
  return buffer(document);
}
