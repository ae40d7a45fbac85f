import { fireEvent, render, screen } from '@testing-library/react-native';

import { playHaptic } from '@/lib/haptics';

import { SegmentedControl } from './segmented-control';

jest.mock('@/lib/haptics');

const OPTIONS = [
  { value: 'file', label: 'Upload file' },
  { value: 'prompt', label: 'Ask' },
];

async function pressOption(name: string) {
  const onChange = jest.fn();
  await render(<SegmentedControl label="Source" options={OPTIONS} value="file" onChange={onChange} />);
  await fireEvent.press(screen.getByRole('radio', { name }));
  return onChange;
}

it('plays the selection haptic for another option', async () => {
  await pressOption('Ask');

  expect(playHaptic).toHaveBeenCalledWith('selection');
});

it('ignores a press on the selected option', async () => {
  const onChange = await pressOption('Upload file');

  expect(onChange).not.toHaveBeenCalled();
});
