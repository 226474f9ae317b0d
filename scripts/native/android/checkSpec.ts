import { findMatches, type SourceFiles } from "./sourceFiles";

const KOTLIN_TYPES: Record<string, string> = {
  boolean: "Boolean",
  double: "Double",
};

/** Returns the signature of each abstract Java method, in Kotlin's notation. */
function getSpecSignatures(javaSource: string): string[] {
  return findMatches(javaSource, /public abstract \w+ (\w+)\((.*?)\);/g).map(
    ([name, parameters]) => {
      const types = findMatches(parameters, /(\w+) \w+(?:,|$)/g).map(
        ([type]) => KOTLIN_TYPES[type] ?? type,
      );
      return `${name}(${types.join(", ")})`;
    },
  );
}

function getOverrideSignatures(kotlinSource: string): string[] {
  return findMatches(kotlinSource, /^\s*override fun (\w+)\(([^)]*)\)/gm).map(
    ([name, parameters]) =>
      `${name}(${findMatches(parameters, /: (\w+)/g).join(", ")})`,
  );
}

/** Checks that a Kotlin class implements the generated Java spec. */
export function checkSpec(javaSource: string, files: SourceFiles): string[] {
  const [[packageName]] = findMatches(javaSource, /^package ([\w.]+);/gm);
  const [[className]] = findMatches(javaSource, /abstract class (\w+)/g);
  const subclassPattern = new RegExp(`:\\s+${className}\\(`);
  const file = Object.keys(files).find((name) =>
    subclassPattern.test(files[name]),
  );
  if (file === undefined) {
    return [`no Kotlin class extends ${className}`];
  }
  if (!files[file].includes(`import ${packageName}.${className}`)) {
    return [`${file} does not import ${packageName}.${className}`];
  }
  const overrides = getOverrideSignatures(files[file]);
  return getSpecSignatures(javaSource)
    .filter((signature) => !overrides.includes(signature))
    .map((signature) => `${file} does not override ${signature}`);
}
