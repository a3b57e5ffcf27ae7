import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** Runs in the page, so it uses nothing from this module. Returns a function that undoes it. */
function scaleTextElements(fontScale: number): () => void {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')];
  const originalStyles = elements.map((element) => element.style.cssText);

  for (const element of elements) {
    // react-native-web drops the scaling props, so only the React tree has them.
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber: Fiber | null | undefined = entry?.[1].return;
    const props: TextProps = {};
    while (fiber && !fiber.stateNode) {
      Object.assign(props, fiber.memoizedProps);
      fiber = fiber.return;
    }
    if (!props.maxFontSizeMultiplier || props.allowFontScaling === false) continue;

    const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.toggleAttribute('data-fits-width', props.adjustsFontSizeToFit === true);
  }

  for (const element of document.querySelectorAll<HTMLElement>('[data-fits-width]')) {
    let fontSize = parseFloat(element.style.fontSize);
    while (element.scrollWidth > element.clientWidth && fontSize > 1) {
      element.style.fontSize = `${--fontSize}px`;
    }
  }
  return () => elements.forEach(({ style }, index) => (style.cssText = originalStyles[index]!));
}

/** Runs `action` with the rendered text scaled as by the phone's text size setting. */
export async function runWithFontScale<Result>(
  page: Page,
  fontScale: number,
  action: () => Promise<Result>,
): Promise<Result> {
  const undoHandle = await page.evaluateHandle(scaleTextElements, fontScale);
  const result = await action();
  await undoHandle.evaluate((undo) => undo());
  return result;
}
