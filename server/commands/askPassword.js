import { createInterface } from 'node:readline';

/** Asks twice at a terminal, showing nothing of what is typed. A pipe is read once. */
export const askPassword = async () => {
  const terminal = Boolean(process.stdin.isTTY);
  // With no output, readline takes the keys from the terminal and echoes none.
  const reader = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  const ask = async (prompt) => {
    process.stderr.write(prompt);
    const { value, done } = await lines.next();
    process.stderr.write('\n');
    if (done) throw new Error('No password was given. Type one, or set ADMIN_PASSWORD.');
    return value;
  };

  try {
    const password = await ask("The admin's password: ");
    if (terminal && password !== (await ask('The same again: '))) {
      throw new Error('The two passwords differ.');
    }
    return password;
  } finally {
    reader.close();
  }
};
