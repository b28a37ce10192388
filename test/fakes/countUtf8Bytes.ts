export function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (const character of text) {
    if (character.length === 2) {
      byteCount += 4;
    } else if (character >= '\u0800') {
      byteCount += 3;
    } else {
      byteCount += character >= '\u0080' ? 2 : 1;
    }
  }
  return byteCount;
}
