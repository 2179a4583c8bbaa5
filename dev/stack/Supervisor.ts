import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@phasecrest/domain';

const STOP_TIMEOUT_MS = 20 * SECOND_MS;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;

export type Command = [program: string, ...args: string[]];

interface ServiceOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Gives the service the terminal, for its key commands. */
  isInteractive?: boolean;
  /** Output lines that are not printed. */
  ignoredOutput?: RegExp[];
}

function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch {
    // The process or its group has already exited.
  }
}

async function stopProcess(child: ChildProcess, hasOwnGroup: boolean): Promise<void> {
  if (child.pid === undefined) return;
  const targetPid = hasOwnGroup ? -child.pid : child.pid;
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
  if (isRunning()) {
    sendSignal(targetPid, 'SIGINT');
    await Promise.race([once(child, 'exit'), setTimeout(STOP_TIMEOUT_MS)]);
  }
  if (hasOwnGroup || isRunning()) sendSignal(targetPid, 'SIGKILL');
}

/** Owns a script's child processes and stops all of them when it ends, fails or is interrupted. */
export class Supervisor {
  private readonly stopCallbacks: (() => Promise<void>)[] = [];
  private isStopping = false;

  constructor() {
    for (const signal of STOP_SIGNALS)
      process.on(signal, () => void this.stopAndExit(INTERRUPTED_EXIT_CODE));
    process.on('uncaughtException', (error) => this.reportFailure(error));
  }

  /** Starts a process that must keep running. Its exit stops the script. */
  startService(name: string, [program, ...args]: Command, options: ServiceOptions = {}): void {
    if (this.isStopping) return;
    const { cwd, env, isInteractive = false, ignoredOutput = [] } = options;
    // In its own process group a service gets only our SIGINT, not the terminal's as well.
    // A second one makes the Firebase CLI exit without stopping the Firestore emulator.
    const child = spawn(program, args, {
      cwd,
      env: { ...process.env, ...env },
      detached: !isInteractive,
      stdio: isInteractive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    });
    this.stopCallbacks.push(() => stopProcess(child, !isInteractive));

    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        const isIgnored = line.trim() === '' || ignoredOutput.some((pattern) => pattern.test(line));
        if (!this.isStopping && !isIgnored) console.log(`[${name}] ${line}`);
      });
    }
    child.on('exit', (exitCode, signal) => {
      // An interactive service reads Ctrl-C as a key and exits normally.
      if (isInteractive && exitCode === 0) void this.stopAndExit(0);
      else this.reportFailure(new Error(`Service "${name}" exited with ${exitCode ?? signal}`));
    });
  }

  /** Runs a process to its end and returns whether it succeeded. */
  async runTask([program, ...args]: Command): Promise<boolean> {
    if (this.isStopping) return false;
    const child = spawn(program, args, { stdio: 'inherit' });
    this.stopCallbacks.push(() => stopProcess(child, false));
    const [exitCode] = await once(child, 'exit');
    return exitCode === 0;
  }

  reportFailure(error: unknown): void {
    if (this.isStopping) return;
    // An AggregateError has no message; printing it whole lists its causes.
    console.error(error instanceof Error && error.message !== '' ? `\n${error.message}` : error);
    void this.stopAndExit(1);
  }

  async stopAndExit(exitCode: number): Promise<void> {
    if (this.isStopping) return;
    this.isStopping = true;
    if (this.stopCallbacks.length > 0) console.log('\nStopping…');
    await Promise.allSettled(this.stopCallbacks.map((stopChild) => stopChild()));
    process.exit(exitCode);
  }
}
