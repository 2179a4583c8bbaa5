import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';

import { LOOPBACK_HOST } from '../addresses';

const REQUIRED_PROGRAMS = [
  {
    program: 'java',
    versionFlag: '-version',
    remedy: 'The Firestore emulator needs Java 17 or later.',
  },
  {
    program: 'firebase',
    versionFlag: '--version',
    remedy: 'Install the Firebase CLI: npm install -g firebase-tools@14',
  },
];

/** Returns one message per required program that does not run. */
export async function findMissingPrograms(): Promise<string[]> {
  const results = await Promise.allSettled(
    REQUIRED_PROGRAMS.map(({ program, versionFlag }) =>
      promisify(execFile)(program, [versionFlag]),
    ),
  );
  return REQUIRED_PROGRAMS.filter((_, index) => results[index]?.status === 'rejected').map(
    ({ program, remedy }) => `"${program}" is not on PATH or does not run. ${remedy}`,
  );
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns one message per port on which another process listens. */
export async function findOccupiedPorts(portsByServer: Record<string, number>): Promise<string[]> {
  const messages: string[] = [];
  for (const [serverName, port] of Object.entries(portsByServer)) {
    if (await isPortInUse(port))
      messages.push(`Port ${port} (${serverName}) is in use. Find its process: lsof -i :${port}`);
  }
  return messages;
}
