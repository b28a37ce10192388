import {
  MAX_BACKUP_MEGABYTES,
  type BackupProblem,
} from '../../store/backupThunks';

function describeInvalidValue(path: string): string {
  const [section, index, field] = path.split('.');
  if (section !== 'todos' || index === undefined) {
    return `has a missing or invalid “${path}”`;
  }
  const position = `to-do number ${Number(index) + 1}`;
  return field === undefined
    ? `has an invalid ${position}`
    : `has a missing or invalid “${field}” in ${position}`;
}

/** Completes a sentence that starts with the file's name. */
export function describeBackupProblem(problem: BackupProblem): string {
  switch (problem.cause) {
    case 'tooLarge':
      return `is larger than the ${MAX_BACKUP_MEGABYTES} MB limit`;
    case 'unreadable':
      return "couldn't be read as text. If it's in cloud storage, download it first";
    case 'empty':
      return 'is empty';
    case 'notUtf8':
      return "isn't saved as UTF-8. Save it as UTF-8, or export it again";
    case 'foreign':
      return "isn't a Jotbell backup";
    case 'truncated':
      return 'is cut off or damaged. Copy or export it again';
    case 'newerVersion':
      return 'is from a newer version of Jotbell. Update the app first';
    case 'invalidValue':
      return describeInvalidValue(problem.path);
  }
}
