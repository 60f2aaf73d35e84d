export function normalizeLabel(label: string): string {
  return label.normalize('NFKC').trim().toLowerCase();
}

/** Compares names of tags, custom items or choices, ignoring case, width and outer whitespace. */
export function isSameLabel(firstLabel: string, secondLabel: string): boolean {
  return normalizeLabel(firstLabel) === normalizeLabel(secondLabel);
}
