import { DEV_PROJECT_ID, getServerUrl } from '../../dev/addresses';
import { requestJson } from '../../dev/requestJson';

interface AuthLink {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET';
  oobCode: string;
  oobLink: string;
}

/** The Auth emulator sends no mail. It lists the unused links instead, oldest first. */
export async function listAuthLinks(email?: string): Promise<AuthLink[]> {
  const url = `${getServerUrl('auth')}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`;
  const { oobCodes } = await requestJson<{ oobCodes: AuthLink[] }>('GET', url);
  return oobCodes.filter((link) => email === undefined || link.email === email);
}
