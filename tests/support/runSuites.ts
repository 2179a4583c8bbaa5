import { assertIndexCoverage } from './indexCoverage';
import { DEV_PROJECT_ID } from '../../dev/addresses';
import { createDevServices } from '../../dev/functions/createDevServices';
import { startBackend, startScheduler } from '../../dev/stack/backend';
import { Supervisor, type Command } from '../../dev/stack/Supervisor';
import { bootstrapProject } from '../../functions/scripts/bootstrap/bootstrapProject';

const COMMANDS_BY_SUITE: Record<string, Command> = {
  rules: ['vitest', 'run', '--project=rules'],
  integration: ['vitest', 'run', '--project=integration'],
  // A path pattern, unlike an ignore option, lets Jest reuse the component tests' transform cache.
  acceptance: ['jest', 'tests/acceptance', '--maxWorkers=75%'],
  e2e: ['playwright', 'test'],
};

/** Starts the backend once and runs the suite named `selection`, or every suite for "all". */
async function runSuites(
  supervisor: Supervisor,
  selection: string,
  runnerArguments: string[],
): Promise<void> {
  const suites = Object.entries(COMMANDS_BY_SUITE).filter(
    ([name]) => selection === 'all' || selection === name,
  );
  if (suites.length === 0) throw new Error(`No suite has the name "${selection}"`);

  const services = createDevServices();
  await startBackend(supervisor, { clock: services.clock });
  await bootstrapProject(services);
  startScheduler(supervisor);

  const failedSuites: string[] = [];
  for (const [name, command] of suites) {
    console.log(`\nRunning the ${name} tests…`);
    if (!(await supervisor.runTask([...command, ...runnerArguments]))) failedSuites.push(name);
  }
  if (failedSuites.length > 0) throw new Error(`Failed suites: ${failedSuites.join(', ')}`);

  await assertIndexCoverage(DEV_PROJECT_ID);
  console.log('\nfirestore.indexes.json covers every executed query.');
}

const [selection = 'all', ...runnerArguments] = process.argv.slice(2);
const supervisor = new Supervisor();
runSuites(supervisor, selection, runnerArguments).then(
  () => supervisor.stopAndExit(0),
  (error: unknown) => supervisor.reportFailure(error),
);
