import {
  CANVAS_SIZE_DP,
  type IconFiles,
  LAYERS,
  renderLayers,
} from "./renderIcon";

const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_monochrome" />
</adaptive-icon>
`;

/** Returns the adaptive icon and its layers, relative to the res directory. */
export async function createAndroidIconFiles(): Promise<IconFiles> {
  const files: IconFiles = {
    "mipmap-anydpi/ic_launcher.xml": ADAPTIVE_ICON_XML,
  };
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    for (const layer of LAYERS) {
      const image = renderLayers([layer], CANVAS_SIZE_DP * pixelsPerDp);
      files[`drawable-${density}/ic_launcher_${layer}.png`] =
        await image.toBuffer();
    }
  }
  return files;
}
