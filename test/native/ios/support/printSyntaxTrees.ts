// Usage: printSyntaxTrees.ts <grammar>. Reads a JSON array of sources from
// stdin and prints a JSON array of their trees.
import { readFileSync } from 'node:fs';
import { Language, Parser, type Node } from 'web-tree-sitter';
import type { SyntaxNode } from './syntaxTree';

function serializeNode(node: Node, fieldName: string | null): SyntaxNode {
  return {
    type: node.type,
    fieldName,
    text: node.text,
    lineNumber: node.startPosition.row + 1,
    hasError: node.hasError,
    children: node.children.flatMap((child, index) =>
      child ? serializeNode(child, node.fieldNameForChild(index)) : [],
    ),
  };
}

async function printSyntaxTrees(grammar: string | undefined): Promise<void> {
  await Parser.init();
  const parser = new Parser().setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    ),
  );
  const sources = JSON.parse(readFileSync(0, 'utf8')) as string[];
  const trees = sources.map(source => {
    const tree = parser.parse(source);
    if (!tree) {
      throw new Error(`The ${grammar} parser returned no tree`);
    }
    return serializeNode(tree.rootNode, null);
  });
  process.stdout.write(JSON.stringify(trees));
}

printSyntaxTrees(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
