import type {Page} from '@playwright/test';

/** Records what is spoken, since a headless browser has no voice. Call it before the page loads. */
export async function recordSpeech(page: Page) {
  const spoken: string[] = [];
  await page.exposeFunction('recordSpeech', text => void spoken.push(text));
  await page.addInitScript(() => {
    speechSynthesis.speak = utterance => {
      window.recordSpeech(utterance.text);
      utterance.dispatchEvent(new Event('start'));
    };
  });
  return spoken;
}
