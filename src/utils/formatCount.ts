/** Formats a count with its noun, such as "1 to-do" or "1,200 to-dos". */
export function formatCount(count: number, singularNoun: string): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${singularNoun}${count === 1 ? '' : 's'}`;
}
