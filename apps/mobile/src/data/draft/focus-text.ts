export function hasTopic(focus: string, topic: string): boolean {
  return focus.includes(`${topic}.`);
}

/** Appends `topic` to `focus` as a sentence of its own. */
export function appendTopic(focus: string, topic: string): string {
  const text = focus.trim();
  if (text === '') return `${topic}.`;
  return /[.!?,;:。！？]$/.test(text) ? `${text} ${topic}.` : `${text}. ${topic}.`;
}

export function removeTopic(focus: string, topic: string): string {
  const remainingParts = focus.split(`${topic}.`).map((part) => part.trim());
  return remainingParts.join(' ').trim();
}
