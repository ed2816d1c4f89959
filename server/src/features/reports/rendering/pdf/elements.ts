// Lengths are in points.

export type PdfDocument = PDFKit.PDFDocument;
export type Alignment = 'left' | 'center' | 'right';
export type TextDirection = 'ltr' | 'rtl';

export interface TextStyle {
  fontSize: number;
  isBold?: boolean;
  color?: string;
}

/** Its style overrides that of its row. */
export interface Paragraph extends Partial<TextStyle> {
  text: string;
}

export interface Cell {
  width: number;
  paragraphs: Paragraph[];
  alignment?: Alignment;
  fillColor?: string;
}

export interface Row extends TextStyle {
  cells: Cell[];
  paddingX?: number;
  paddingY?: number;
  hasBorders?: boolean;
  fillColor?: string;
}

export interface Drawing {
  height: number;
  /** The origin is the drawing's top left corner. */
  drawContent: (document: PdfDocument) => void;
}

export type PdfElement = Row | Drawing;

export interface Section<Item = PdfElement> {
  /** Stays with the first group, and repeats after each page break. */
  header?: Item[];
  /** A group moves to the next page as a whole, and breaks only if it is taller than a page. */
  groups: Item[][];
}
