import sharp from 'sharp';

const SOURCE_DIRECTORY = 'build/screenshots/light-390';
const SCREEN = { width: 390, height: 844 };
const MARGIN = 20;

const SCREENSHOTS_BY_IMAGE = {
  overview: ['projects', 'overview', 'update-form', 'review-ten-photos', 'summary'],
  'field-officer': ['projects-offline', 'update-form', 'outbox', 'progress'],
  reviewer: ['review-queue', 'review-off-site', 'finance', 'entry-form'],
  administrator: ['editor', 'editor-alignment', 'users', 'audit-log'],
  viewer: ['summary', 'map', 'overview', 'report-monthly'],
};

const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

function renderScreen(name: string): Promise<Buffer> {
  return sharp(`${SOURCE_DIRECTORY}/${name}.png`)
    .resize(SCREEN)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

async function writeImage(imageName: string, screenshotNames: string[]): Promise<void> {
  const screens = await Promise.all(screenshotNames.map(renderScreen));
  const columnWidth = SCREEN.width + MARGIN;
  const size = { width: MARGIN + screens.length * columnWidth, height: SCREEN.height + 2 * MARGIN };
  await sharp({ create: { ...size, channels: 3, background: '#E2E8F0' } })
    .composite(
      screens.map((input, index) => ({ input, top: MARGIN, left: MARGIN + index * columnWidth })),
    )
    .png({ palette: true })
    .toFile(`docs/images/${imageName}.png`);
}

for (const [imageName, screenshotNames] of Object.entries(SCREENSHOTS_BY_IMAGE)) {
  void writeImage(imageName, screenshotNames);
}
