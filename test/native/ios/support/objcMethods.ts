import { findCaptures } from './iosFiles';

export interface MethodSignature {
  selector: string;
  returnType: string;
  parameters: { name: string; type: string }[];
}

const SWIFT_TO_OBJC_TYPES: Record<string, string> = {
  String: 'NSString *',
  Double: 'double',
};

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Parses a declaration such as `- (void)playHaptic:(NSString *)kind`. */
function parseSignature(declaration: string): MethodSignature {
  const [, returnType = '', rest = ''] =
    /^- \((.*?)\)(\w.*)$/.exec(collapseWhitespace(declaration)) ?? [];
  const parts = [...rest.matchAll(/(\w+:) ?\((.*?)\)(\w+)/g)];
  return {
    selector: parts.map(([, label]) => label).join('') || rest,
    returnType,
    parameters: parts.map(([, , type = '', name = '']) => ({ name, type })),
  };
}

/** Returns the methods between `openingText` and the next `@end` in `header`. */
export function listDeclaredMethods(
  header: string,
  openingText: string,
): MethodSignature[] {
  const startIndex = header.indexOf(openingText);
  if (startIndex === -1) {
    throw new Error(`The header does not contain "${openingText}"`);
  }
  const block = header.slice(startIndex, header.indexOf('@end', startIndex));
  return findCaptures(block, /^(- [^;]+);/gm).map(parseSignature);
}

export function listImplementedMethods(
  source: string,
): { signature: MethodSignature; body: string }[] {
  return [...source.matchAll(/^(- [^{]+)\{(.*?)^\}/gms)].map(
    ([, declaration = '', body = '']) => ({
      signature: parseSignature(declaration),
      body: collapseWhitespace(body),
    }),
  );
}

/** Returns each `@objc(selector)` class method, with Objective-C parameter types. */
export function listSwiftExports(
  source: string,
): Omit<MethodSignature, 'returnType'>[] {
  const exportPattern = /@objc\((.*?)\)\s+public static func \w+\((.*?)\)/gs;
  return [...source.matchAll(exportPattern)].map(
    ([, selector = '', parameterList = '']) => ({
      selector,
      parameters: [
        ...parameterList.matchAll(/(\w+): (?:@escaping )?(\w+)/g),
      ].map(([, name = '', type = '']) => ({
        name,
        type: SWIFT_TO_OBJC_TYPES[type] ?? type,
      })),
    }),
  );
}

/** Returns the message that passes every parameter on, in order, to `className`. */
export function formatForwardingMessage(
  className: string,
  { selector, parameters }: MethodSignature,
): string {
  const labels = selector.split(':');
  const parts = parameters.map(({ name }, index) => `${labels[index]}:${name}`);
  return `[${className} ${parts.join(' ') || selector}]`;
}
