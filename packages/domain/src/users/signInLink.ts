export const SIGN_IN_CODE_VALIDITY_MINUTES = 15;

const APP_LINK_PATTERN = /\/sign-in\/?\?code=([\w-]{1,100})/;

/** Returns the code of a link such as `phasecrest://sign-in?code=...`, or null for any other URL. */
export function parseSignInCode(url: string): string | null {
  return APP_LINK_PATTERN.exec(url)?.[1] ?? null;
}
