import { LOGO_LANES, LOGO_STROKE_WIDTH } from '../constants/logo';
import { THEME_COLORS } from '../constants/theme';
import { launchBrowser } from '../dev/preview/previewSession';

interface IconDefinition {
  name: string;
  size: number;
  /** The logo's share of the image width. Android masks adaptive and splash icons to a central circle. */
  logoRatio: number;
  backgroundColor?: string;
  strokeColor?: string;
}

const ICONS: IconDefinition[] = [
  { name: 'icon', size: 1024, logoRatio: 0.66, backgroundColor: THEME_COLORS.dark.background },
  { name: 'adaptive-icon', size: 1024, logoRatio: 0.44 },
  { name: 'splash-icon', size: 1024, logoRatio: 0.8 },
  { name: 'notification-icon', size: 96, logoRatio: 0.9, strokeColor: '#ffffff' },
];

function createSvg({ logoRatio, backgroundColor = 'none', strokeColor }: IconDefinition): string {
  const viewSize = 100 / logoRatio;
  const origin = (100 - viewSize) / 2;
  const paths = LOGO_LANES.map(
    ({ path, color }) => `<path d="${path}" stroke="${strokeColor ?? THEME_COLORS.dark[color]}"/>`,
  );
  return `<svg viewBox="${origin} ${origin} ${viewSize} ${viewSize}" style="position: fixed; inset: 0; background: ${backgroundColor}"
    fill="none" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round">${paths.join('')}</svg>`;
}

const browser = await launchBrowser();
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(createSvg(icon));
  await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.backgroundColor });
}
await browser.close();
