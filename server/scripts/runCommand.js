import path from 'node:path';

/** Runs an operator command. A failure prints its message as one line and exits with status 1. */
export async function runCommand(execute) {
  try {
    await execute();
  } catch (error) {
    console.error(error.message || error.code);
    process.exitCode = 1;
  }
}

/** Returns a path argument relative to the directory in which the operator ran npm. */
export function resolveArgumentPath(argument, usage) {
  if (!argument) throw new Error(`Missing argument. Usage: ${usage}`);
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
