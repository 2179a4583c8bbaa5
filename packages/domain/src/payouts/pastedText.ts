/** Also removes the soft hyphens, zero-width characters and direction marks in copied text. */
export function removeWhitespace(text: string): string {
  return text.replace(/[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, '');
}
