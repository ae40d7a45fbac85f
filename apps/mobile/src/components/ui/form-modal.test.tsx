import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@tests/support/press-button';

import { FormModal } from './form-modal';

jest.useFakeTimers();

async function renderEditedForm(text: string) {
  const callbacks = { onSave: jest.fn(), onClose: jest.fn() };
  const field = { name: 'title', label: 'Title', initialValue: 'Cells', maxCharacterCount: 10 };
  await render(<FormModal title="Rename lesson" fields={[field]} {...callbacks} />);
  await fireEvent.changeText(screen.getByLabelText('Title'), text);
  return callbacks;
}

it('saves trimmed values', async () => {
  const { onSave } = await renderEditedForm(' Atoms ');

  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ title: 'Atoms' });
});

it.each(['  ', 'Eleven long'])('disables Save for the invalid value "%s"', async (text) => {
  await renderEditedForm(text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('shows a failed save beside the edited text', async () => {
  const { onSave } = await renderEditedForm('Atoms');
  onSave.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save');

  expect(await screen.findByText('Couldn’t save your changes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Atoms');
});

it('closes an unchanged form without confirmation', async () => {
  const { onClose } = await renderEditedForm('Cells');

  await pressButton('Cancel');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('closes a changed form after Discard is confirmed', async () => {
  const { onClose } = await renderEditedForm('Atoms');

  await pressButton('Cancel');
  await pressButton('Discard');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
