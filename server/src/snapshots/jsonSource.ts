/** Returns the index of the quote that closes the string opened at `startIndex`. */
function findStringEnd(text: string, startIndex: number): number {
  let index = startIndex + 1;
  while (index < text.length && text[index] !== '"') index += text[index] === '\\' ? 2 : 1;
  return index;
}

/**
 * Returns the source text of member `name` in `objectText`, a valid JSON object. Parsing the value
 * and serializing it again would round large numbers and overflow the stack on deep nesting.
 */
export function getMemberSource(objectText: string, name: string): string {
  let source: string | undefined;
  let depth = 0;
  let keyStart = objectText.indexOf('{') + 1;
  let colonIndex = 0;

  for (let index = keyStart; index < objectText.length; index += 1) {
    const character = objectText[index];
    if (character === '"') {
      index = findStringEnd(objectText, index);
    } else if (character === '{' || character === '[') {
      depth += 1;
    } else if (depth > 0) {
      if (character === '}' || character === ']') depth -= 1;
    } else if (character === ':') {
      colonIndex = index;
    } else if ((character === ',' || character === '}') && colonIndex > keyStart) {
      // As in JSON.parse, the last of several members with one name wins.
      if (JSON.parse(objectText.slice(keyStart, colonIndex)) === name) {
        source = objectText.slice(colonIndex + 1, index).trim();
      }
      keyStart = index + 1;
    }
  }

  if (source === undefined) throw new Error(`The JSON object has no member ${name}`);
  return source;
}
