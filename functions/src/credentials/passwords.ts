import { randomInt } from 'node:crypto';

/** MT5 accepts 8 to 16 characters. */
const PASSWORD_LENGTH = 16;
/** MT5 requires one character of each class. Look-alikes such as `l`, `I` and `1` are excluded. */
const CHARACTER_CLASSES = [
  'abcdefghijkmnpqrstuvwxyz',
  'ABCDEFGHJKLMNPQRSTUVWXYZ',
  '23456789',
  '!#@*',
];
const ALPHABET = CHARACTER_CLASSES.join('');

function hasEveryCharacterClass(characters: string[]): boolean {
  return CHARACTER_CLASSES.every((characterClass) =>
    characters.some((character) => characterClass.includes(character)),
  );
}

export function generateMt5Password(): string {
  const characters = Array.from({ length: PASSWORD_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  );
  return hasEveryCharacterClass(characters) ? characters.join('') : generateMt5Password();
}
