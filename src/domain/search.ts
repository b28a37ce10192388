import type { Todo } from './todo';

export interface SearchEntry {
  todo: Todo;
  foldedText: string;
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  '’': "'",
};

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /[\u0300-\u036f]|[ßđıłøς’]/g,
      letter => BASE_LETTERS[letter] ?? '',
    );
}

export function createSearchIndex(todos: readonly Todo[]): SearchEntry[] {
  return todos.map(todo => ({ todo, foldedText: foldText(todo.text) }));
}

/** Lists the to-dos that contain every word of `query`, ignoring case and accents. */
export function searchTodos(index: SearchEntry[], query: string): Todo[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return [];
  }
  let matches = index;
  for (const word of words) {
    matches = matches.filter(entry => entry.foldedText.includes(word));
  }
  return matches.map(entry => entry.todo);
}
