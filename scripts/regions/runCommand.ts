/** Passes the command-line argument to `command`, and reports a failure as one line with exit code 1. */
export async function runCommand(
  scriptName: string,
  command: (inputDirectory: string) => void | Promise<void>,
): Promise<void> {
  const commandArguments = process.argv.slice(2);
  try {
    if (commandArguments.length !== 1) throw new Error(`Usage: npm run ${scriptName} -- <inputDirectory>`);
    await command(commandArguments[0]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
