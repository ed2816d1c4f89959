import { cp } from 'node:fs/promises';
import path from 'node:path';
import { drawAppIcon, drawLogo, drawMonochromeLogo } from './drawLogo';
import { generateMarkers } from './generateMarkers';
import { renderSvg, writePng, writeScaledPngs } from './pngFiles';
import { resolveRootPath } from './repository';

const ANDROID_RESOURCE_DIRECTORY = resolveRootPath('android/app/src/main/res');
const IOS_IMAGE_DIRECTORY = resolveRootPath('ios/Kosmark/Images.xcassets');
const FONT_DIRECTORY = resolveRootPath('assets/fonts');

const SCALE_BY_ANDROID_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const FONT_WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };

// A launcher shows the central 72 dp of a 108 dp layer, which this makes 100 logo units.
const ADAPTIVE_ICON_CANVAS_SIZE = 150;
const SPLASH_DP_PER_LOGO_UNIT = 1.8;

async function writeAndroidPngs(resourceName: string, svg: string, widthDp: number): Promise<void> {
  const [resourceType, name] = resourceName.split('/');
  for (const [density, scale] of Object.entries(SCALE_BY_ANDROID_DENSITY)) {
    const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`;
    await writePng(outputPath, renderSvg(svg, widthDp * scale));
  }
}

async function generateIcons(): Promise<void> {
  const canvasSize = ADAPTIVE_ICON_CANVAS_SIZE;
  await writeAndroidPngs('mipmap/ic_launcher', drawAppIcon(22), 48);
  await writeAndroidPngs('mipmap/ic_launcher_foreground', drawLogo(canvasSize), 108);
  await writeAndroidPngs('mipmap/ic_launcher_monochrome', drawMonochromeLogo(canvasSize), 108);
  await writePng(resolveRootPath('assets/play-store-icon.png'), renderSvg(drawAppIcon(0), 512));
  // The App Store rejects an icon with an alpha channel.
  const iosIcon = renderSvg(drawAppIcon(0), 1024).removeAlpha();
  await writePng(`${IOS_IMAGE_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, iosIcon);
}

async function generateSplashLogos(): Promise<void> {
  await writeAndroidPngs('drawable/splash_logo', drawLogo(288 / SPLASH_DP_PER_LOGO_UNIT), 288);
  const iosPathStem = `${IOS_IMAGE_DIRECTORY}/SplashLogo.imageset/SplashLogo`;
  await writeScaledPngs(iosPathStem, drawLogo(180 / SPLASH_DP_PER_LOGO_UNIT), 180);
}

async function copyFonts(): Promise<void> {
  const packageDirectory = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));
  await cp(`${packageDirectory}/LICENSE_FONT`, `${FONT_DIRECTORY}/OFL.txt`);
  for (const [style, weight] of Object.entries(FONT_WEIGHTS)) {
    const sourcePath = `${packageDirectory}/${weight}${style}/Inter_${weight}${style}.ttf`;
    await cp(sourcePath, `${FONT_DIRECTORY}/Inter-${style}.ttf`);
    await cp(sourcePath, `${ANDROID_RESOURCE_DIRECTORY}/font/inter_${style.toLowerCase()}.ttf`);
  }
}

void Promise.all([generateIcons(), generateSplashLogos(), generateMarkers(), copyFonts()]);
