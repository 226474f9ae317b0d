import { readFileSync } from "node:fs";
import path from "node:path";

import sharp from "sharp";

const ANDROID_RESOURCES = path.join(
  __dirname,
  "../../android/app/src/main/res",
);
const IOS_CATALOG = path.join(__dirname, "../../ios/Sunstep/Images.xcassets");
const LAYERS = ["background", "foreground", "monochrome"];

function getLayerPath(layer, density) {
  return path.join(
    ANDROID_RESOURCES,
    `drawable-${density}/ic_launcher_${layer}.png`,
  );
}

function readImageSet(name) {
  const directory = path.join(IOS_CATALOG, name);
  const json = readFileSync(path.join(directory, "Contents.json"), "utf8");
  return JSON.parse(json).images.map(({ filename, scale }) => ({
    filePath: path.join(directory, filename),
    scale,
  }));
}

/** Returns the largest distance of a non-transparent pixel from the centre. */
async function measureContentRadiusPx(filePath) {
  const { data, info } = await sharp(filePath)
    .extractChannel("alpha")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const centerPx = (info.width - 1) / 2;
  return data.reduce((radiusPx, alpha, index) => {
    const x = (index % info.width) - centerPx;
    const y = Math.floor(index / info.width) - centerPx;
    return alpha === 0 ? radiusPx : Math.max(radiusPx, Math.hypot(x, y));
  }, 0);
}

describe("Android adaptive icon", () => {
  describe.each(LAYERS)("%s layer", (layer) => {
    test("is referenced by ic_launcher.xml", () => {
      const xmlPath = path.join(
        ANDROID_RESOURCES,
        "mipmap-anydpi/ic_launcher.xml",
      );

      expect(readFileSync(xmlPath, "utf8")).toContain(
        `<${layer} android:drawable="@drawable/ic_launcher_${layer}" />`,
      );
    });

    test.each([
      [108, "mdpi"],
      [162, "hdpi"],
      [216, "xhdpi"],
      [324, "xxhdpi"],
      [432, "xxxhdpi"],
    ])("is %i px square at %s", async (sizePx, density) => {
      const metadata = await sharp(getLayerPath(layer, density)).metadata();

      expect(metadata).toMatchObject({ width: sizePx, height: sizePx });
    });
  });

  test("has an opaque background layer", async () => {
    const stats = await sharp(getLayerPath("background", "mdpi")).stats();

    expect(stats.isOpaque).toBe(true);
  });

  test("has a monochrome glyph between 48 dp and the 66 dp safe zone", async () => {
    const filePath = getLayerPath("monochrome", "mdpi");

    const diameterDp = 2 * (await measureContentRadiusPx(filePath));

    expect(diameterDp).toBeGreaterThanOrEqual(48);
    expect(diameterDp).toBeLessThanOrEqual(66);
  });
});

describe("iOS app icon", () => {
  test("is 1024 px square without an alpha channel", async () => {
    const [{ filePath }] = readImageSet("AppIcon.appiconset");

    expect(await sharp(filePath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

describe("iOS launch logo", () => {
  test.each([1, 2, 3])("is a 160 pt circle at scale %i", async (scale) => {
    const { filePath } = readImageSet("LaunchLogo.imageset").find(
      (image) => image.scale === `${scale}x`,
    );

    const diameterPt = (2 * (await measureContentRadiusPx(filePath))) / scale;

    expect(Math.abs(diameterPt - 160)).toBeLessThan(2);
  });
});
