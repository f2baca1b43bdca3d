export const MAX_NAME_LENGTH = 20;

export type NameError = 'name_empty' | 'name_too_long' | 'name_duplicate';

export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Equal for names that differ only in case, spacing or Unicode composition. */
export function getNameKey(name: string): string {
  // Upper-casing first folds letters such as ß and ς, which lower-casing alone keeps distinct.
  return normalizeName(name).toUpperCase().toLowerCase();
}

export function findNameError(text: string, takenNames: readonly string[]): NameError | null {
  const codePointCount = Array.from(normalizeName(text)).length;
  if (codePointCount === 0) return 'name_empty';
  if (codePointCount > MAX_NAME_LENGTH) return 'name_too_long';
  return takenNames.map(getNameKey).includes(getNameKey(text)) ? 'name_duplicate' : null;
}

export function assertValidName(name: string, takenNames: readonly string[]): void {
  const error = findNameError(name, takenNames);
  if (error) throw new Error(`name "${name}" is invalid: ${error}`);
}

/** Returns `name`, or the first of "name 2", "name 3", … that is not in `takenNames`. */
export function createUniqueName(name: string, takenNames: readonly string[]): string {
  const takenKeys = new Set(takenNames.map(getNameKey));
  let candidate = name;
  for (let counter = 2; takenKeys.has(getNameKey(candidate)); counter += 1) {
    const suffix = ` ${counter}`;
    const prefix = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
    candidate = normalizeName(prefix.join('') + suffix);
  }
  return candidate;
}
