import type { Page } from '@playwright/test';

const QUIET_FRAME_COUNT = 4;

/** Waits until the DOM has stopped changing, apart from progress indicators. */
export async function waitForRendering(page: Page) {
  await page.evaluate(async (quietFrameCount) => {
    let remainingFrameCount = quietFrameCount;
    const observer = new MutationObserver((records) => {
      if (records.some(({ target }) => !target.parentElement?.closest('[role="progressbar"]'))) {
        remainingFrameCount = quietFrameCount;
      }
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (remainingFrameCount-- > 0) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}
