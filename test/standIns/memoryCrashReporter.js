export function createMemoryCrashReporter() {
  const reports = [];
  const breadcrumbs = [];
  return {
    reports,
    breadcrumbs,
    notify: (error, meta) => reports.push({ error, meta }),
    leaveBreadcrumb: (message) => breadcrumbs.push(message),
  };
}
