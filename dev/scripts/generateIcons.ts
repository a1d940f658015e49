/** Draws the app icons and the launch image of both native projects from the logo. */
import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/findChromium';
import { LIGHT_COLORS } from '../../src/shared/constants/colors.config';
import { LOGO } from '../../src/shared/constants/logo.config';
import { runScript } from '../stack/processes';

interface IconFile {
  path: string;
  pixelSize: number;
  /** In logo units. Without it, the background is transparent. */
  cornerRadius?: number;
  logoScale?: number;
}

const IOS_ASSETS = 'ios/Deskbell/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ICON_FILES: IconFile[] = [
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, pixelSize: 1024, cornerRadius: 0 },
  { path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`, pixelSize: 480 },
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const directory = `android/app/src/main/res/mipmap-${density}`;
    return [
      { path: `${directory}/ic_launcher.png`, pixelSize: 48 * scale, cornerRadius: 230 },
      { path: `${directory}/ic_launcher_foreground.png`, pixelSize: 108 * scale, logoScale: 0.6 },
    ];
  }),
];

function buildIconHtml({ cornerRadius, logoScale = 1 }: IconFile): string {
  const { primary, onPrimary } = LIGHT_COLORS;
  return `<body style="margin: 0"><svg viewBox="0 0 1024 1024" style="display: block">
    <rect width="1024" height="1024" rx="${cornerRadius ?? 0}"
      fill="${cornerRadius === undefined ? 'none' : primary}" />
    <g fill="${onPrimary}" fill-rule="evenodd" transform="scale(${logoScale})" transform-origin="center">
      ${LOGO.FILLED_PATHS.map(path => `<path d="${path}" />`).join('')}
      <path d="${LOGO.STROKED_PATH}" fill="none" stroke="${onPrimary}" stroke-linecap="round"
        stroke-width="${LOGO.STROKE_WIDTH}" stroke-opacity="${LOGO.STROKE_OPACITY}" />
    </g>
  </svg></body>`;
}

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const file of ICON_FILES) {
    await page.setViewportSize({ width: file.pixelSize, height: file.pixelSize });
    await page.setContent(buildIconHtml(file));
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: file.path, omitBackground: file.cornerRadius !== 0 });
  }
  await browser.close();
});
