import { SCREENS, SECONDARY_SCENES } from '../scenes';
import { expect, test } from '../scenes/fixtures';
import { openScene } from '../scenes/openScene';
import { setDisplay } from '../support/displays';
import { listClippedElements, listControlViolations } from './audits';

for (const scene of [...SCREENS, ...SECONDARY_SCENES]) {
  test(`${scene.name} has no accessibility violation`, async ({ page }) => {
    await openScene(page, scene);

    for (const display of ['small', 'largeText'] as const) {
      await setDisplay(page, display);
      const violations = [
        ...(await listControlViolations(page)),
        ...(await listClippedElements(page)),
      ];
      expect
        .soft(
          violations.filter(text => !scene.allowedViolations?.test(text)),
          display,
        )
        .toEqual([]);
    }
  });
}
