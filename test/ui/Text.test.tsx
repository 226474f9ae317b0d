import { render } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { Text } from "../../src/ui/Text";
import { getText } from "../support/queries";

/** Renders body text, whose fontSize is 16 and lineHeight is 22. */
function renderText(fontScale, props) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  render(<Text {...props}>Sample</Text>);
  return getText("Sample");
}

test("uses native scaling when fontScale is below the maximum", () => {
  const text = renderText(1.3, { maxFontSizeMultiplier: 1.5 });

  expect(text).toHaveProp("allowFontScaling", true);
  expect(text).toHaveStyle({ fontSize: 16, lineHeight: 22 });
});

test("limits fontSize and lineHeight when fontScale is above the maximum", () => {
  const text = renderText(2, { maxFontSizeMultiplier: 1.5 });

  expect(text).toHaveProp("allowFontScaling", false);
  expect(text).toHaveStyle({ fontSize: 24, lineHeight: 33 });
});

test("scales only the fontSize of nested text", () => {
  const text = renderText(2, { isNested: true });

  expect(text).toHaveProp("allowFontScaling", false);
  expect(text).toHaveStyle({ fontSize: 32, lineHeight: undefined });
});
