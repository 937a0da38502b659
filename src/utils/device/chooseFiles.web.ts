type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;

/** Opens the browser's file chooser. Resolves with no files when the user backs out. */
export function chooseFiles(options: InputOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari reports no change from an input that is outside the document.
    document.body.append(input);
    input.click();
  });
}
