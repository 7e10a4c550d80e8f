import type { z } from 'zod';

import { i18n } from '../../shared/i18n';
import type { englishResources } from '../../shared/i18n/resources';
import type { Collections } from '../../shared/schemas';
import { BACKUP_MAX_MEGABYTES } from './backupFile';

type Texts = (typeof englishResources)['backup']['error'];
export type FileProblem = keyof Texts['file'];
export type RecordProblem = keyof Texts['record'];
export type CollectionName = keyof Collections;

/** `name` is the person whom the record belongs to, where the file tells. */
export type RecordLocation = {
  collectionName: CollectionName;
  index: number;
  name?: string;
};

/** `message` names the cause in the user's words. */
export class BackupError extends Error {}

export function createFileError(problem: FileProblem): BackupError {
  return new BackupError(
    i18n.t(`backup:error.file.${problem}`, { max: BACKUP_MAX_MEGABYTES }),
  );
}

function describeLocation({
  collectionName,
  index,
  name,
}: RecordLocation): string {
  const record = i18n.t(`backup:error.recordName.${collectionName}`, {
    number: index + 1,
  });
  return name ? `${record} (${name})` : record;
}

export function createRecordError(
  problem: RecordProblem,
  location: RecordLocation,
  { field, ...values }: { field?: string; value?: string; limit?: string } = {},
): BackupError {
  const key = `backup:error.field.${field as keyof Texts['field']}` as const;
  return new BackupError(
    i18n.t(`backup:error.record.${problem}`, {
      ...values,
      record: describeLocation(location),
      field: i18n.t([key, 'backup:error.field.other']),
    }),
  );
}

/** `issue` must come from a parse with `reportInput`. */
export function createIssueError(
  issue: z.core.$ZodIssue,
  location: RecordLocation,
): BackupError {
  const field = String(issue.path[0]);
  const value = String(issue.input);
  const isNumber = typeof issue.input === 'number';
  if (issue.code === 'too_big') {
    const limit = String(issue.maximum);
    const problem = isNumber ? 'tooHigh' : 'tooLong';
    return createRecordError(problem, location, { field, value, limit });
  }
  if (issue.code === 'too_small' && isNumber) {
    const limit = String(issue.minimum);
    const problem = issue.inclusive ? 'tooLow' : 'notPositive';
    return createRecordError(problem, location, { field, value, limit });
  }
  return createRecordError('invalid', location, { field });
}
