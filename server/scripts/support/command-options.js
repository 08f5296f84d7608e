import { parseArgs } from 'node:util';
import { OperatorError } from '../../src/operator-error.js';

function readOptionValues(optionNames, usage) {
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    throw new OperatorError(`${error.message}\nUsage: ${usage}`);
  }
}

/** Parses the command line with `optionsSchema`, a zod object with one string field per option. */
export function parseCommandOptions(optionsSchema, usage) {
  const values = readOptionValues(Object.keys(optionsSchema.shape), usage);
  const result = optionsSchema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'Required' : issue.params?.message),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `--${issue.path[0]}: ${issue.message}`);
    throw new OperatorError(`${lines.join('\n')}\nUsage: ${usage}`);
  }
  return result.data;
}
