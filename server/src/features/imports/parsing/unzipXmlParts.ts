import { createFileRefusal } from '@kosmark/domain';
import { unzipSync, type Unzipped } from 'fflate';

const MAX_EXPANDED_BYTES = 64 * 1024 * 1024;
const XML_PART_NAME = /\.xml(\.rels)?$/;

/**
 * read-excel-file would inflate without a limit. fflate allocates only the declared size of a part,
 * so the limit holds before any inflation.
 */
export function unzipXmlParts(content: Uint8Array): Unzipped {
  let expandedBytes = 0;
  return unzipSync(content, {
    filter({ name, size, originalSize }) {
      const isXmlPart = XML_PART_NAME.test(name);
      expandedBytes += isXmlPart ? Math.max(size, originalSize) : 0;
      if (expandedBytes > MAX_EXPANDED_BYTES) {
        throw createFileRefusal('file_expansion_too_large');
      }
      return isXmlPart;
    },
  });
}
