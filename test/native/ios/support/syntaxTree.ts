import { execFileSync } from 'node:child_process';
import { readIosFile } from './iosFiles';

export interface SyntaxNode {
  type: string;
  fieldName: string | null;
  text: string;
  lineNumber: number;
  hasError: boolean;
  children: SyntaxNode[];
}

/**
 * Runs tree-sitter in a child process, because Jest cannot load it, and with
 * `--liftoff-only`, because V8 takes seconds to optimize the Swift grammar.
 */
export function parseSources(
  grammar: 'swift' | 'objc',
  sources: string[],
): SyntaxNode[] {
  const scriptPath = require.resolve('./printSyntaxTrees.ts');
  const output = execFileSync(
    process.execPath,
    ['--liftoff-only', '--import=tsx', scriptPath, grammar],
    { input: JSON.stringify(sources), encoding: 'utf8', maxBuffer: Infinity },
  );
  return JSON.parse(output) as SyntaxNode[];
}

export function parseSwiftFiles(filePaths: string[]): SyntaxNode[] {
  return parseSources('swift', filePaths.map(readIosFile));
}

/** Returns the nodes of `nodeTypes` in and under `roots`, in source order. */
export function findNodes(
  roots: SyntaxNode[],
  ...nodeTypes: string[]
): SyntaxNode[] {
  return roots.flatMap(node => [
    ...(nodeTypes.includes(node.type) ? [node] : []),
    ...findNodes(node.children, ...nodeTypes),
  ]);
}

export function getField(
  node: SyntaxNode,
  fieldName: string,
): SyntaxNode | undefined {
  return node.children.find(child => child.fieldName === fieldName);
}

/** Returns `lineNumber: text` for each innermost node that has a syntax error. */
export function listSyntaxErrors(node: SyntaxNode): string[] {
  if (!node.hasError) {
    return [];
  }
  const childErrors = node.children.flatMap(listSyntaxErrors);
  return childErrors.length > 0
    ? childErrors
    : [`${node.lineNumber}: ${node.text}`];
}
