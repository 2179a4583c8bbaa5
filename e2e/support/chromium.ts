import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || candidatePaths.find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${PROGRAM_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
