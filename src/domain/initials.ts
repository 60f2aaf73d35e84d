/** Returns the initials of the first two words of a Latin name, else the name's first character. */
export function getInitials(name: string): string {
  const [first = '', second = ''] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return /[a-zÀ-ž]/i.test(first) ? (first + second).toUpperCase() : first;
}
