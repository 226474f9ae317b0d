import { type IconFiles, renderVisibleArea } from "./renderIcon";

const APP_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_PT = 160;
const DISPLAY_SCALES = [1, 2, 3];

function formatContentsJson(images: Record<string, string>[]): string {
  const contents = { images, info: { author: "xcode", version: 1 } };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

async function createAppIconFiles(): Promise<IconFiles> {
  const filename = "AppIcon.png";
  const size = `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}`;
  // App Store Connect rejects an icon with an alpha channel.
  const image = renderVisibleArea(APP_ICON_SIZE_PX).removeAlpha();
  return {
    [`AppIcon.appiconset/${filename}`]: await image.toBuffer(),
    "AppIcon.appiconset/Contents.json": formatContentsJson([
      { filename, idiom: "universal", platform: "ios", size },
    ]),
  };
}

function renderCircularIcon(sizePx: number): Promise<Buffer> {
  const maskSvg = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderVisibleArea(sizePx)
    .composite([{ input: Buffer.from(maskSvg), blend: "dest-in" }])
    .toBuffer();
}

async function createLaunchLogoFiles(): Promise<IconFiles> {
  const files: IconFiles = {};
  const images = [];
  for (const scale of DISPLAY_SCALES) {
    const filename = `LaunchLogo@${scale}x.png`;
    files[`LaunchLogo.imageset/${filename}`] = await renderCircularIcon(
      LAUNCH_LOGO_SIZE_PT * scale,
    );
    images.push({ filename, idiom: "universal", scale: `${scale}x` });
  }
  files["LaunchLogo.imageset/Contents.json"] = formatContentsJson(images);
  return files;
}

/** Returns the app icon and the launch logo, relative to the asset catalog. */
export async function createIosIconFiles(): Promise<IconFiles> {
  return {
    ...(await createAppIconFiles()),
    ...(await createLaunchLogoFiles()),
  };
}
