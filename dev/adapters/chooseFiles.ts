/** Opens the browser's file chooser. Resolves with no files when it is cancelled. */
export function chooseFiles(
  attributes: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
