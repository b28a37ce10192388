import type { Picture, PictureRow } from './Picture';

/** A list screen. A string in `rows` is a row with only a label. */
export function createListPicture(
  title: string,
  ...rows: (PictureRow | string)[]
): Picture {
  return {
    kind: 'list',
    title,
    rows: rows.map(row => (typeof row === 'string' ? { label: row } : row)),
  };
}
