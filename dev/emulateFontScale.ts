import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

/** The fields of React's private tree node that this file reads. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

/** react-native-web drops the scaling props, so the DOM does not have them. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) {
    return;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  element.dataset.scaled = '';
}

/**
 * Applies Android's font size setting, which react-native-web fixes at 1.
 * Scaling is linear, as before API 34, which is the worst case for layout.
 */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')
      .forEach(element => scaleText(element, fontScale)),
  ).observe(document.body, { childList: true, subtree: true });
}
