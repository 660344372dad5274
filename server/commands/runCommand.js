const explain = (error) => {
  if (error.syscall === 'listen') return `Can't listen on that HOST and PORT: ${error.message}`;
  if (error.code === 'ECONNREFUSED') return 'No PostgreSQL server answers at DATABASE_URL.';
  if (error.syscall === 'getaddrinfo') {
    return `Can't find ${error.hostname}. Check DATABASE_URL and HOST.`;
  }
  if (error.severity === 'FATAL') return `PostgreSQL refused DATABASE_URL: ${error.message}`;
  return error.message;
};

/** Runs a command for a person at a terminal: a failure is a sentence and exit code 1. */
export const runCommand = async (command) => {
  try {
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
};
