import {readFileSync} from 'node:fs';
import path from 'node:path';
import {getButton} from './actions';

/** Returns a file for `chooseFiles`. The app identifies it by its content alone. */
export const createFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export const readSample = name =>
  createFile(
    name,
    readFileSync(path.join(__dirname, '../../../dev/samples', name)),
  );

/** Presses `button`, and answers the file chooser that it opens. */
export async function chooseFiles(button, files) {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(files);
}

/** `source` is `Camera`, `Photos` or `PDF`. */
export async function sendFiles(page, source, files) {
  await getButton(page, 'Attach').click();
  await chooseFiles(getButton(page, source), files);
}

/** Presses `button`, and returns the bytes of the file that it downloads. */
export async function downloadFile(button) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    button.click(),
  ]);
  return readFileSync(await download.path());
}
