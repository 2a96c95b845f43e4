import { translate } from '.';

describe('translate', () => {
  it('fills placeholders', () => {
    expect(translate('common.channel.in', { index: 3 })).toBe('Input 3');
  });

  it.each(['{{count}}', '%{count}', '$& $1 $$'])('inserts the user text %s literally', (label) => {
    expect(translate('common.labelWithCount', { label, count: 2 })).toBe(`${label}, 2`);
  });

  it.each([
    [1, '1 member'],
    [2, '2 members'],
  ])('selects the plural form for %d', (count, expected) => {
    expect(translate('members.count', { count })).toBe(expected);
  });
});
