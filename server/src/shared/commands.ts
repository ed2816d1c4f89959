import { serializeError } from './errors/serializeError';

/** Runs an entry point. A failure prints its message and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(serializeError(error).message);
    process.exit(1);
  });
}

/** Names the configuration variable in the error of an `operation` that depends on it. */
export function attributeFailure<Result>(
  variableName: string,
  operation: Promise<Result>,
): Promise<Result> {
  return operation.catch((error: Error) => {
    throw new Error(`${variableName} is unusable: ${serializeError(error).message}`);
  });
}
