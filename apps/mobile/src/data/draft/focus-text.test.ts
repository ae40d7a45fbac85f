import { appendTopic, removeTopic } from './focus-text';

it.each([
  { focus: '', expected: 'Key definitions.' },
  { focus: 'ATP', expected: 'ATP. Key definitions.' },
  { focus: 'Why ATP? ', expected: 'Why ATP? Key definitions.' },
])('appends a topic to "$focus"', ({ focus, expected }) => {
  expect(appendTopic(focus, 'Key definitions')).toBe(expected);
});

it('removes a topic and keeps the text around it', () => {
  expect(removeTopic('ATP. Key definitions. And NADPH', 'Key definitions')).toBe('ATP. And NADPH');
});
