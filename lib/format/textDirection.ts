const LEFT_TO_RIGHT_MARK = '\u200E';
/** Hebrew, Arabic and the neighbouring right-to-left blocks. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

/** Keeps an English sentence in order when it starts with a name in a right-to-left script. */
export function forceLeftToRight(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) && /[a-z]/i.test(text) ? LEFT_TO_RIGHT_MARK + text : text;
}
