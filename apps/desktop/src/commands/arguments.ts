import { parseArgs, type ParseArgsConfig } from 'node:util';

/** The command line itself is wrong. */
export class UsageError extends Error {}

export function readArguments<Config extends ParseArgsConfig>(
  config: Config,
): ReturnType<typeof parseArgs<Config>> {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new UsageError(error instanceof Error ? error.message : String(error));
  }
}

export function readPort(text: string, highest = 65535): number {
  if (/^\d+$/.test(text) && Number(text) <= highest) return Number(text);
  throw new UsageError(`--port takes a number from 0 to ${highest}.`);
}
