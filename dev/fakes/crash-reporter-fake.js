export function createCrashReporterFake() {
  const reports = [];
  return { reports, reportError: (error, tags) => reports.push({ error, tags }) };
}
