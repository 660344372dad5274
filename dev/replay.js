import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { company } from './demo/data/company.js';
import { DEMO_PASSWORD } from './demo/data/organizations.js';
import { signInAs } from './demo/signInAs.js';
import { LOCAL_API_URL } from './network.js';
import { ensureLine } from './replay/ensureLine.js';
import { readTrace } from './replay/readTrace.js';
import { replayRun } from './replay/replayRun.js';
import { runCommand, SetupProblem } from './runCommand.js';
import { systemClock } from '../server/systemClock.js';

const readArguments = () => {
  const options = { run: { type: 'string', default: '1' } };
  const { values, positionals } = parseArgs({ options, strict: false });
  const { run, ...unknown } = values;
  if (positionals.length !== 1 || typeof run !== 'string' || Object.keys(unknown).length > 0) {
    throw new SetupProblem('Usage: npm run replay -- TRACE.json [--run N]');
  }
  // npm runs a script from the project's root, and keeps the caller's folder in INIT_CWD.
  return { path: resolve(process.env.INIT_CWD ?? '', positionals[0]), runNumber: Number(run) };
};

const signInToDemo = async () => {
  try {
    return await signInAs(LOCAL_API_URL, company.dispatcher);
  } catch (error) {
    throw new SetupProblem(
      `The demo does not answer at ${LOCAL_API_URL} (${error.code}): start npm run dev first.`
    );
  }
};

await runCommand(async () => {
  const { path, runNumber } = readArguments();
  const trace = await readTrace(path, runNumber);
  const admin = await signInToDemo();
  const line = await ensureLine(admin, trace.line);

  console.log(`Replaying run ${runNumber} in real time. Ctrl-C ends the trip.
Sign in as ${company.riders[0].phone} with the password ${DEMO_PASSWORD}, open Track bus and pick line ${line.number}, ${line.name}.`);

  const interruption = new AbortController();
  process.on('SIGINT', () => interruption.abort());
  const sleep = (milliseconds) => setTimeout(milliseconds, null, { signal: interruption.signal });
  try {
    const run = { admin, line, fixes: trace.fixes };
    await replayRun(run, { apiUrl: LOCAL_API_URL, clock: systemClock, sleep });
  } catch (error) {
    const wasStopped = ['ABORT_ERR', 'trip_over', 'sharing_taken_over'].includes(error.code);
    if (!wasStopped) throw error;
  }
  console.log('The trip has ended.');
});
