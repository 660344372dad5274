import { invalidInput } from './Refusal.js';

const MAX_PROBLEMS_NAMED = 20;

export const checkInput = (schema, input) => {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;

  const fields = {};
  for (const { path, message } of error.issues.slice(0, MAX_PROBLEMS_NAMED)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw invalidInput(fields);
};
