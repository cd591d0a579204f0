import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

/** Renders `body`, drawn in a square view box of `viewBoxSize` units, at `sizePx` pixels a side. */
export async function rasterizeSvg(
  body: string,
  viewBoxSize: number,
  sizePx: number,
): Promise<Sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${body}</svg>`;
  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  return sharp(image.asPng());
}
