import { LOCAL_API_URL } from './network.js';
import { runCommand } from './runCommand.js';
import { startApi } from './startApi.js';

await runCommand(async () => {
  await startApi();
  console.log(`\nThe API is at ${LOCAL_API_URL}. Ctrl-C stops it.`);
});
