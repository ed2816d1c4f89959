// PDFKit shapes text with fontkit, which misplaces the reph in Bengali (নির্মাণ) and in Kannada.
// The fonts of this module are fontkit fonts whose `layout` method calls HarfBuzz instead.
import { invariant, memoize, sumBy } from 'es-toolkit';
import { create as createFontkitFont, type Font, type Glyph, type GlyphPosition } from 'fontkit';
import type * as HarfBuzz from 'harfbuzzjs';
import { readFileSync } from 'node:fs';

type Shaper = (text: string) => { glyphIds: number[]; positions: GlyphPosition[] };

let harfBuzz: typeof HarfBuzz | undefined;

/** The package has a top-level `await`, so this CommonJS module cannot import it statically. */
export async function loadHarfBuzz(): Promise<void> {
  harfBuzz = await import('harfbuzzjs');
}

function createShaper(fontData: Uint8Array): Shaper {
  invariant(harfBuzz, 'loadHarfBuzz must resolve before openHarfBuzzFont is called');
  const { shape } = harfBuzz;
  const font = new harfBuzz.Font(new harfBuzz.Face(new harfBuzz.Blob(fontData)));
  const buffer = new harfBuzz.Buffer();
  return text => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    shape(font, buffer);
    return {
      glyphIds: buffer.getGlyphInfos().map(info => info.codepoint),
      positions: buffer.getGlyphPositions(),
    };
  };
}

/**
 * A PDF is searched by the code points of its glyphs, and only fontkit's own layout reports those
 * of a conjunct. It runs on the first text that has each glyph.
 */
function createGlyphLookup(font: Font): (glyphId: number, text: string) => Glyph {
  const layOutText = font.layout.bind(font);
  const glyphsById = new Map<number, Glyph>();
  return (glyphId, text) => {
    const glyph =
      glyphsById.get(glyphId) ??
      layOutText(text).glyphs.find(({ id }) => id === glyphId) ??
      font.getGlyph(glyphId);
    glyphsById.set(glyphId, glyph);
    return glyph;
  };
}

function openFont(filePath: string): Font {
  const fontData = readFileSync(filePath);
  const shapeText = createShaper(fontData);
  const font = createFontkitFont(fontData);
  invariant('layout' in font, `${filePath} must not be a font collection`);
  const getGlyph = createGlyphLookup(font);
  return Object.assign(font, {
    layout(text: string) {
      const { glyphIds, positions } = shapeText(text);
      return {
        glyphs: glyphIds.map(glyphId => getGlyph(glyphId, text)),
        positions,
        // A getter, because PDFKit scales `positions` before it reads the width.
        get advanceWidth() {
          return sumBy(positions, position => position.xAdvance);
        },
      };
    },
  });
}

/** Reads each file once in a thread. `loadHarfBuzz` must have resolved. */
export const openHarfBuzzFont = memoize(openFont);
