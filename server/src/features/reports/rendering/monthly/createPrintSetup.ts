import type { Feature, FileContent } from 'write-excel-file/node';

const MARGINS_IN_INCHES = {
  left: 0.3,
  right: 0.3,
  top: 0.4,
  bottom: 0.6,
  header: 0.2,
  footer: 0.3,
};
const FIT_TO_PAGE_WIDTH = { fitToWidth: 1, fitToHeight: 0 };
const SHEET_PROPERTIES = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const FOOTER = '<headerFooter><oddFooter>&amp;RPage &amp;P of &amp;N</oddFooter></headerFooter>';

/**
 * A write-excel-file plug-in for the print settings that it has no options for: the sheet fits the
 * page's width, and each page repeats the header row and shows its number.
 */
export function createPrintSetup(
  sheetName: string,
  headerRowNumber: number,
): Feature<FileContent | string> {
  const headerRange = `'${sheetName}'!$${headerRowNumber}:$${headerRowNumber}`;
  const printTitles = `<definedName name="_xlnm.Print_Titles" localSheetId="0">${headerRange}</definedName>`;
  return {
    files: {
      transform: {
        'xl/workbook.xml': {
          transformElementContent: (tagName, content) =>
            tagName === 'definedNames' ? printTitles : content,
        },
        'xl/worksheets/sheet{id}.xml': {
          transformElementAttributes(tagName, attributes) {
            if (tagName === 'pageSetup') {
              return { ...attributes, ...FIT_TO_PAGE_WIDTH };
            }
            return tagName === 'pageMargins' ? MARGINS_IN_INCHES : attributes;
          },
          // The file format requires `sheetPr` first, and `headerFooter` after `pageSetup`.
          transform: xml => xml.replace(/<worksheet[^>]*>/, rootTag => rootTag + SHEET_PROPERTIES),
          insert: () => FOOTER,
        },
      },
    },
  };
}
