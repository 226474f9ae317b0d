import {
  DARK_COLORS,
  getMaxFontScale,
  LIGHT_COLORS,
  TEXT_SIZES,
} from "../../src/ui/tokens";

const WCAG_AA_CONTRAST = 4.5;

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("in the %s theme", (_, colors) => {
  test.each([
    ...["onSurface", "onSurfaceVariant", "primary", "error"].flatMap((text) =>
      ["background", "surface", "surfaceVariant"].map((fill) => [text, fill]),
    ),
    ["onPrimary", "primary"],
    ["onError", "error"],
    ["onSecondaryContainer", "secondaryContainer"],
    ["onTertiaryContainer", "tertiaryContainer"],
    ["onErrorContainer", "errorContainer"],
    ["onInverseSurface", "inverseSurface"],
  ])("%s on %s meets WCAG AA contrast", (text, fill) => {
    expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});

describe("getMaxFontScale", () => {
  test.each(["caption", "secondary", "body", "subtitle", "header"])(
    "allows 200%% for %s text",
    (size) => {
      expect(getMaxFontScale(TEXT_SIZES[size].fontSize)).toBeGreaterThanOrEqual(
        2,
      );
    },
  );

  test("returns 1 for the step count, which must fit its ring", () => {
    expect(getMaxFontScale(TEXT_SIZES.stepCount.fontSize)).toBe(1);
  });
});
