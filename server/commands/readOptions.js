import { parseArgs } from 'node:util';

/**
 * Reads the command line. Each option is `{ schema, rule }`, where the rule says in words what the
 * schema accepts. Throws one line for each option that is missing or bad.
 */
export const readOptions = (options) => {
  const asText = Object.keys(options).map((name) => [name, { type: 'string' }]);
  const { values } = parseArgs({ options: Object.fromEntries(asText) });

  const checked = {};
  const problems = [];
  for (const [name, { schema, rule }] of Object.entries(options)) {
    const { success, data } = schema.safeParse(values[name]);
    if (success) checked[name] = data;
    else problems.push(`--${name} needs ${rule}.`);
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return checked;
};
