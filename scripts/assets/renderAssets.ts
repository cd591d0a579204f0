import { renderBrandImages } from './brand';
import { copyFonts } from './fonts';
import { renderGlyphs } from './glyphs';
import { writeLicenses } from './licenses';
import { renderWidgetPreview } from './widgetPreview';

async function renderAssets(): Promise<void> {
  copyFonts();
  writeLicenses();
  await Promise.all([renderBrandImages(), renderGlyphs(), renderWidgetPreview()]);
}

renderAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
