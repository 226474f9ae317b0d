import { findMatches, type SourceFiles } from "./sourceFiles";

/** A notification action or delete intent could end a ring without the walk. */
export function checkNotificationActions(files: SourceFiles): string[] {
  return Object.entries(files)
    .filter(([, text]) => /\bNotification(Compat)?\.Builder\b/.test(text))
    .flatMap(([file, text]) =>
      findMatches(text, /\b(addAction|setDeleteIntent)\(/g).map(
        ([method]) => `${file} must not call ${method} on a notification`,
      ),
    );
}
