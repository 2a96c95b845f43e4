import { countCharacters, createTextSchema } from './text';

describe('countCharacters', () => {
  it.each([
    ['surrounding spaces', '  Door ', 4],
    ['decomposed Hangul', '펌프'.normalize('NFD'), 2],
    ['a combining accent', 'Entre\u0301e', 6],
    ['a character outside the basic plane', '🚪', 1],
  ])('counts text with %s as the server does', (_description, text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema(4);

  it('outputs the trimmed and composed text', () => {
    expect(schema.parse(' Cafe\u0301 ')).toBe('Café');
  });

  it('accepts text at the limit whose UTF-16 length exceeds it', () => {
    expect(schema.parse('🚪🚪🚪🚪')).toBe('🚪🚪🚪🚪');
  });

  it.each([
    ['   ', 'This can’t be empty'],
    ['Doors', 'Use 4 characters or fewer'],
    ['A\nB', 'Remove line breaks and tabs'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
