/** Crashlytics has no browser version. */
export function startCrashReports(): void {}

export function reportCaughtError(_error: unknown): void {}
