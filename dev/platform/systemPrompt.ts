/** Stands in for a prompt of the operating system. Resolves with the chosen label, or with null when cancelled. */
export function showSystemPrompt<Label extends string>(
  title: string,
  labels: readonly Label[],
): Promise<Label | null> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-prompt',
    ariaLabel: title,
  });
  const form = Object.assign(document.createElement('form'), {
    method: 'dialog',
  });
  form.append(
    title,
    ...[...labels, 'Cancel'].map(label =>
      Object.assign(document.createElement('button'), {
        textContent: label,
        value: label,
      }),
    ),
  );
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(labels.find(label => label === dialog.returnValue) ?? null);
    };
  });
}
