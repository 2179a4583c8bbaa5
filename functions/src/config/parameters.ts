import { defineSecret, defineString } from 'firebase-functions/params';

import { secretSchemas, settingSchemas } from './productionConfig';

// Declaring a parameter makes `firebase deploy` ask for it if it has no value.
const settingParameters = Object.keys(settingSchemas).map((name) => defineString(name));
export const secretParameters = Object.keys(secretSchemas).map((name) => defineSecret(name));

/** Values exist only while a function runs. */
export function readParameterValues(): Record<string, string> {
  return Object.fromEntries(
    [...settingParameters, ...secretParameters].map((parameter) => [
      parameter.name,
      parameter.value(),
    ]),
  );
}
