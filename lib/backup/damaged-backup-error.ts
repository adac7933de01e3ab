import { UserFacingError } from '@/lib/errors';

const RECORD_LABELS = {
  workHours: 'work day',
  tags: 'tag',
  clientNumbers: 'client number',
  excludedContacts: 'excluded number',
  calls: 'call',
  callImports: 'tracking record',
};

export type ListName = keyof typeof RECORD_LABELS;

export interface RecordPosition {
  listName: ListName;
  index: number;
}

/** `defect` is the predicate of a sentence about the record, or the file if there is no `position`. */
export function createDamagedBackupError(
  defect: string,
  position?: RecordPosition,
): UserFacingError {
  const path = position ? `backup.${position.listName}[${position.index}]` : 'backup';
  const subject = position ? `${RECORD_LABELS[position.listName]} ${position.index + 1}` : 'it';
  return new UserFacingError(`${path} ${defect}`, `This backup is damaged: ${subject} ${defect}.`);
}
