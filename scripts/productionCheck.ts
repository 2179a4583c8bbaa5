export const MAX_HERMES_BUNDLE_MB = 9;
const NON_PRODUCTION_PATH = /^(dev|tests|e2e|benchmarks)\/|\/testing\/|\.test\.tsx?$/;

/** Throws if a bundle holds dev or test code. `sourcePaths` are relative to the repository root. */
export function assertProductionSources(bundleName: string, sourcePaths: string[]): void {
  const projectPaths = sourcePaths
    .map((path) => path.replace(/^\//, ''))
    .filter((path) => !path.includes('node_modules/'));

  // If a bundler changed its path format, the pattern would match nothing and always pass.
  if (!projectPaths.some((path) => path.startsWith('packages/domain/')))
    throw new Error(`The sources of the ${bundleName} bundle include no path in packages/domain/`);

  const forbiddenPaths = projectPaths.filter((path) => NON_PRODUCTION_PATH.test(path));
  if (forbiddenPaths.length > 0)
    throw new Error(`The ${bundleName} bundle contains ${forbiddenPaths.join(', ')}`);
}

export function assertBundleSize(platform: string, byteCount: number): void {
  if (byteCount > MAX_HERMES_BUNDLE_MB * 1e6)
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_HERMES_BUNDLE_MB} MB`,
    );
}
