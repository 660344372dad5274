import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_STOP_OFFSET_MINUTES,
  MAX_STOPS_PER_LINE,
} from '../../domain/limits.js';
import { SetupProblem } from '../runCommand.js';

const neverFalls = (numbers) => numbers.slice(1).every((number, index) => number >= numbers[index]);

const name = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);
const scheduledOffsetMin = z.int().min(0).max(MAX_STOP_OFFSET_MINUTES);

const stops = z
  .array(z.object({ name, lat, lng, scheduledOffsetMin }))
  .min(2)
  .max(MAX_STOPS_PER_LINE)
  .refine((list) => neverFalls(list.map((stop) => stop.scheduledOffsetMin)), 'An offset falls');

const fixes = z
  .array(z.tuple([z.number(), lat, lng]))
  .min(1)
  .refine((list) => neverFalls(list.map(([seconds]) => seconds)), 'Not in order of time');

const traceSchema = z.object({
  line: z.object({ name, stops }),
  runs: z.array(z.object({ fixes })).min(1),
});

const readJson = async (path) => {
  try {
    return JSON.parse(await readFile(path, 'utf8'));
  } catch (error) {
    const problem = error instanceof SyntaxError ? 'is not JSON' : "can't be read";
    throw new SetupProblem(`${path} ${problem} (${error.message}).`);
  }
};

/** A trace file's `line`, and the `fixes` of one of its runs, which count from 1. */
export const readTrace = async (path, runNumber) => {
  const { data: trace, error } = traceSchema.safeParse(await readJson(path));
  if (error) {
    const [issue] = error.issues;
    const place = issue.path.join('.') || 'its top';
    throw new SetupProblem(`${path} is not a trace. At ${place}: ${issue.message}.`);
  }

  const run = trace.runs[runNumber - 1];
  if (!run) throw new SetupProblem(`--run must be a number from 1 to ${trace.runs.length}.`);
  return { line: trace.line, fixes: run.fixes };
};
