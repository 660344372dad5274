/** Something that the person at the keyboard can put right. It is shown without a stack. */
export class SetupProblem extends Error {}

export const runCommand = async (command) => {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupProblem ? error.message : error);
    process.exit(1);
  }
};
