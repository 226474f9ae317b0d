export const OUTPUT_DIRECTORY = "out/screenshots";

export function getScreenshotPath(
  deviceName: string,
  colorScheme: string,
  scenarioName: string,
  pageNumber = 1,
): string {
  const suffix = pageNumber === 1 ? "" : `.${pageNumber}`;
  return `${OUTPUT_DIRECTORY}/${deviceName}/${colorScheme}/${scenarioName}${suffix}.png`;
}
