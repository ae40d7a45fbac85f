import { render } from '@testing-library/react-native';

import { announceMessage } from '@/lib/announce';

import { Banner } from './banner';

jest.mock('@/lib/announce');

it('announces its title and message when it appears', async () => {
  await render(<Banner tone="danger" title="This file is empty" message="Choose another." />);

  expect(announceMessage).toHaveBeenCalledWith('This file is empty. Choose another.');
});
