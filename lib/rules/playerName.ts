export const MAX_NAME_LENGTH = 20;

/** The zero-width space, and direction controls, which would reorder the text around a name. */
const LAYOUT_CONTROL_PATTERN = /[\u200B\p{Bidi_Control}]/gu;
/** Includes the joiners, which stay in a name because emoji and some scripts need them. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

export type NameError = 'name_empty' | 'name_too_long' | 'name_duplicate';

export function normalizeName(text: string): string {
  return text.replace(LAYOUT_CONTROL_PATTERN, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Equal for names that differ only in case, spacing, invisible characters or composition. */
export function getNameKey(name: string): string {
  // Upper-casing first folds letters such as ß and ς, which lower-casing alone keeps distinct.
  return normalizeName(name.replace(INVISIBLE_PATTERN, '')).toUpperCase().toLowerCase();
}

export function findNameError(text: string, takenNames: readonly string[]): NameError | null {
  const codePointCount = Array.from(normalizeName(text)).length;
  if (getNameKey(text) === '') return 'name_empty';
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
