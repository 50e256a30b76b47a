import AxeBuilder from '@axe-core/playwright';
import {getButton} from './support/actions';
import {expect} from './support/fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Waits until `locator` is visible, then runs axe on its whole page in both themes. */
export async function checkScreen(locator) {
  const page = locator.page();
  await expect(locator).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    // The next frame delivers the change of theme to the app.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    // The app has no frames, and legacy mode opens no second page to merge their results.
    const {violations} = await new AxeBuilder({page})
      .options({resultTypes: ['violations']})
      .setLegacyMode()
      .analyze();
    const failures = violations
      .filter(({impact}) => FAILING_IMPACTS.includes(impact))
      .flatMap(({id, nodes}) =>
        nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
      );
    expect.soft(failures, `${locator} in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Presses `opener`, and checks the sheet or dialog that has the button `closeLabel`, which then closes it. */
export async function checkModal(opener, closeLabel) {
  await opener.click();
  const closeButton = getButton(
    opener.page().getByRole('dialog').last(),
    closeLabel,
  );
  await checkScreen(closeButton);
  await closeButton.click();
}
