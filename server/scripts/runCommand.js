import path from 'node:path';

function describeError(error) {
  // A refused connection is an AggregateError with a code and no message.
  const message = error.message || error.code;
  return error.cause instanceof Error ? `${message}: ${describeError(error.cause)}` : message;
}

/** Runs an operator command. A failure prints its message as one line and exits with status 1. */
export async function runCommand(execute) {
  try {
    await execute();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

/** Returns a path argument relative to the directory in which the operator ran npm. */
export function resolveArgumentPath(argument, usage) {
  if (!argument) throw new Error(`Missing argument. Usage: ${usage}`);
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
