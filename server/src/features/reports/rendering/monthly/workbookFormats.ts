import { mapValues } from 'es-toolkit';
import { Color, Format, FormatAlign, FormatBorder } from 'wasm-xlsxwriter';
import { COLORS } from '../reportStyle';

const NUMBER_FORMATS = {
  // The text format keeps a value such as `=1+1` from becoming a formula, even when it is edited.
  text: '@',
  centered: 'General',
  date: 'd mmm yyyy',
  wholePct: '0',
  decimalPct: '0.00',
  // Excel's own grouping follows the computer's locale, so the format spells out the Indian one.
  lakh: String.raw`[>=10000000]##\,##\,##\,##0.00;[>=100000]##\,##\,##0.00;#,##0.00`,
  // LibreOffice drops the minus sign under a format with conditions.
  negativeLakh: '#,##0.00',
};

export type CellKind = keyof typeof NUMBER_FORMATS;
export type TableFormats = Record<CellKind, Format>;

function createFormat(): Format {
  return new Format().setFontName('Calibri').setFontSize(10).setNumFormat(NUMBER_FORMATS.text);
}

function createGridFormat(): Format {
  return createFormat()
    .setBorder(FormatBorder.Thin)
    .setBorderColor(Color.parse(COLORS.border))
    .setAlign(FormatAlign.Top)
    .setTextWrap();
}

function createTableFormats(applyRowStyle: (format: Format) => Format): TableFormats {
  return mapValues(NUMBER_FORMATS, (numberFormat, kind) => {
    const format = applyRowStyle(createGridFormat().setNumFormat(numberFormat));
    return kind === 'centered' ? format.setAlign(FormatAlign.Center) : format;
  });
}

function applyHighlight(format: Format, fillColor: string): Format {
  return format.setBold().setBackgroundColor(Color.parse(fillColor));
}

export const FORMATS = {
  department: createFormat().setBold().setFontSize(12).setFontColor(Color.parse(COLORS.accent)),
  title: createFormat().setBold().setFontSize(18),
  note: createFormat().setFontColor(Color.parse(COLORS.secondaryText)),
  signature: createFormat().setBold(),
  header: applyHighlight(createGridFormat(), COLORS.headerFill)
    .setAlign(FormatAlign.Center)
    .setAlign(FormatAlign.VerticalCenter),
  scheme: applyHighlight(createFormat(), COLORS.accentFill)
    .setFontColor(Color.parse(COLORS.accent))
    .setAlign(FormatAlign.VerticalCenter),
  project: createTableFormats(format => format),
  subtotal: createTableFormats(format => applyHighlight(format, COLORS.subtleFill)),
  total: createTableFormats(format => applyHighlight(format, COLORS.headerFill)),
};
