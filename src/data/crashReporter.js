/**
 * The crash reporter that App is handed:
 * - `notify(error, { where })` reports an error; `where` is a fixed word of ours.
 * - `leaveBreadcrumb(message)` notes a fixed message for the next report.
 *
 * This one serves when Bugsnag has no key, or fails to start.
 */
export const silentCrashReporter = {
  notify() {},
  leaveBreadcrumb() {},
};

export const WRITE_FAILED_BREADCRUMB = "storage write failed";
