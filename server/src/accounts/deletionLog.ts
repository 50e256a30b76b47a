/** A restored backup can contain a deleted account, so the record of each deletion is kept outside the database. */
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {uuidSchema} from '@tallygoose/core';
import type {Logger} from 'pino';
import {z} from 'zod';

const MESSAGE = 'account deleted';

const deletionSchema = z.object({accountId: uuidSchema, time: z.number()});

export type LoggedDeletion = z.infer<typeof deletionSchema>;

/** Writes the line at every `LOG_LEVEL`. */
export function logDeletion(logger: Logger, accountId: string): void {
  logger.child({accountId}, {level: 'info'}).info(MESSAGE);
}

function parseDeletion(line: string, lineNumber: number): LoggedDeletion {
  try {
    // Log collectors put a timestamp or a container name before the JSON.
    return deletionSchema.parse(JSON.parse(line.slice(line.indexOf('{'))));
  } catch {
    throw new Error(
      `log line ${lineNumber} must be JSON with accountId and time`,
    );
  }
}

/** Returns the deletions that were logged at or after `startTime`. */
export async function readLoggedDeletions(
  input: Readable,
  startTime: number,
): Promise<LoggedDeletion[]> {
  const deletions = [];
  let lineNumber = 0;
  for await (const line of createInterface({input})) {
    lineNumber++;
    if (line.includes(MESSAGE)) {
      deletions.push(parseDeletion(line, lineNumber));
    }
  }
  return deletions.filter(({time}) => time >= startTime);
}
