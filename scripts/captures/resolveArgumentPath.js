import path from 'node:path';

/** npm runs scripts in the package root; INIT_CWD is the directory that the user ran it from. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
