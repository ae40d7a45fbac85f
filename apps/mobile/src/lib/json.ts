/** Returns `undefined` when `text` is not JSON, so that one schema check covers both kinds of invalid input. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
