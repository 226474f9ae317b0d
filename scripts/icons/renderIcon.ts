import path from "node:path";

import sharp, { type Sharp } from "sharp";

const SOURCE_PATH = path.join(__dirname, "../../assets/icon/icon.svg");
/** The density at which sharp renders one SVG unit as one pixel. */
const BASE_DENSITY_DPI = 72;
const VISIBLE_SIZE_DP = 72;

export const CANVAS_SIZE_DP = 108;
/** The ids of the top-level groups in icon.svg. */
export const LAYERS = ["background", "foreground", "monochrome"] as const;

/** File content by relative path. */
export type IconFiles = Record<string, Buffer | string>;

/** Renders the whole canvas with only visibleLayers displayed. */
export function renderLayers(
  visibleLayers: (typeof LAYERS)[number][],
  sizePx: number,
): Sharp {
  const stylesheet = LAYERS.map((layer) => {
    const display = visibleLayers.includes(layer) ? "inline" : "none";
    return `#${layer} { display: ${display} !important; }`;
  }).join("\n");
  return sharp(SOURCE_PATH, {
    density: (BASE_DENSITY_DPI * sizePx) / CANVAS_SIZE_DP,
    svg: { stylesheet },
  }).png({ adaptiveFiltering: true, compressionLevel: 9 });
}

/** Renders the colour icon, cropped to the square that a launcher displays. */
export function renderVisibleArea(sizePx: number): Sharp {
  const canvasSizePx = (sizePx * CANVAS_SIZE_DP) / VISIBLE_SIZE_DP;
  const marginPx = (canvasSizePx - sizePx) / 2;
  return renderLayers(["background", "foreground"], canvasSizePx).extract({
    left: marginPx,
    top: marginPx,
    width: sizePx,
    height: sizePx,
  });
}
