export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The key by which names are searched and matched: case, Latin accents and repeated spaces are ignored. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Counts code points, as the length limits of the stored schemas do. */
export function countCharacters(text: string): number {
  return [...text].length;
}
