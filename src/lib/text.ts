/** Counts as the server does: code points of the trimmed, NFC-normalized text. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC').trim()).length;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
