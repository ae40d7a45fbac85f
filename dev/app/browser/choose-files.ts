/** Opens the browser's file dialog. Resolves with no file when it is dismissed. */
export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>> = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}
