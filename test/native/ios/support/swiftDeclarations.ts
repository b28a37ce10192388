import { findCaptures } from './iosFiles';
import { findNodes, getField, type SyntaxNode } from './syntaxTree';

function getName(declaration: SyntaxNode): string {
  return getField(declaration, 'name')?.text ?? '';
}

/** The grammar's `class_declaration` also covers structs, enums and extensions. */
export function listTypeNames(roots: SyntaxNode[]): string[] {
  return findNodes(roots, 'class_declaration')
    .filter(node => getField(node, 'declaration_kind')?.text !== 'extension')
    .map(getName);
}

/** Returns the first declaration of a nested name such as `Reminder.record`. */
export function getDeclaration(
  roots: SyntaxNode[],
  qualifiedName: string,
): SyntaxNode {
  const [name, ...memberNames] = qualifiedName.split('.');
  const declaration = findNodes(
    roots,
    'class_declaration',
    'function_declaration',
    'property_declaration',
  ).find(node => getName(node) === name);
  if (!declaration) {
    throw new Error(`No Swift declaration is named ${name}`);
  }
  return memberNames.length > 0
    ? getDeclaration(declaration.children, memberNames.join('.'))
    : declaration;
}

/** Returns the sorted stored properties of a type, which are its `Codable` keys. */
export function listStoredProperties(typeDeclaration: SyntaxNode): string[] {
  return (getField(typeDeclaration, 'body')?.children ?? [])
    .filter(node => node.type === 'property_declaration')
    .filter(node => !getField(node, 'computed_value'))
    .map(getName)
    .sort();
}

/** Returns the sorted string keys of the dictionary literals in `declaration`. */
export function listDictionaryKeys(declaration: SyntaxNode): string[] {
  return findNodes([declaration], 'dictionary_literal')
    .flatMap(node => node.children)
    .filter(node => node.fieldName === 'key')
    .flatMap(key => findCaptures(key.text, /^"(.*)"$/g))
    .sort();
}

/** Returns the raw values of a `String` enum. A case without one has its name. */
export function listRawValues(enumDeclaration: SyntaxNode): string[] {
  return findNodes([enumDeclaration], 'enum_entry').map(
    node => findCaptures(node.text, /"(.*)"/g)[0] ?? getName(node),
  );
}
