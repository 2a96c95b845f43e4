import { screen } from '@testing-library/react-native';

import { renderWithStore } from '@/testing/render-with-store';

import { OptionSheet } from './option-sheet';

jest.useFakeTimers();

it('lists every option of a long list', async () => {
  const options = Array.from({ length: 60 }, (_, value) => ({ value, label: `Site ${value}` }));

  await renderWithStore(
    <OptionSheet
      isOpen
      title="Partner"
      options={options}
      value={0}
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.getAllByRole('radio')).toHaveLength(60);
});
