import path from 'node:path';

import { colors } from '@/constants/theme';
import { buildLogoSvg } from '@/graphics/buildLogoSvg';

import { launchChromium } from './browser/launchChromium';

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE_PX = 1024;
/** An Android launcher may mask everything outside the central 66 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SAFE_ZONE_PX = 625;

type Icon = { fileName: string; svg: string; logoSizePx: number; backgroundColor: string };

const ICONS: Icon[] = [
  { fileName: 'icon.png', svg: buildLogoSvg(), logoSizePx: 840, backgroundColor: colors.background },
  {
    fileName: 'adaptive-icon.png',
    svg: buildLogoSvg(),
    logoSizePx: ADAPTIVE_SAFE_ZONE_PX,
    backgroundColor: colors.transparent,
  },
  {
    // Android reads only this image's alpha channel.
    fileName: 'monochrome-icon.png',
    svg: buildLogoSvg({ sunColor: colors.text, dropColor: 'none' }),
    logoSizePx: ADAPTIVE_SAFE_ZONE_PX,
    backgroundColor: colors.transparent,
  },
  {
    fileName: 'splash-icon.png',
    svg: buildLogoSvg(),
    logoSizePx: IMAGE_SIZE_PX,
    backgroundColor: colors.transparent,
  },
];

function buildIconHtml({ svg, logoSizePx, backgroundColor }: Icon): string {
  return `<!DOCTYPE html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor}; }
      svg { width: ${logoSizePx}px; }
    </style>
    ${svg}`;
}

async function buildIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const icon of ICONS) {
      const outputPath = path.join(OUTPUT_DIRECTORY, icon.fileName);
      await page.setContent(buildIconHtml(icon));
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
