// Prints the names of the glyphs of a word, left to right. Jest cannot load HarfBuzz in its process.
import { getFontSource, splitFontRuns } from '../rendering/pdf/fontRuns';
import { loadHarfBuzz } from '../rendering/pdf/harfBuzzFonts';

async function printGlyphNames(word) {
  await loadHarfBuzz();
  const [run] = splitFontRuns(word);
  const { glyphs } = getFontSource(run).layout(word);
  process.stdout.write(JSON.stringify(glyphs.map(glyph => glyph.name)));
}

printGlyphNames(process.argv[2]);
