/** A phone's text size setting, which react-native-web lacks. Screenshots use it. */
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

/** The part of a React fiber that leads from a DOM element to the component that rendered it. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

let fontScale = 1;

// Registered before any component's listener, so `useWindowDimensions` receives this value.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** react-native-web writes none of the scaling props to the DOM, so they come from the fiber. */
function findTextProps(element: HTMLElement): TextProps | null {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = entry?.[1].return ?? null;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return null;
}

function getMultiplier({ allowFontScaling = true, maxFontSizeMultiplier }: TextProps): number {
  return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || fontScale) : 1;
}

function scaleElement(element: HTMLElement, props: TextProps): void {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const inheritsFontSize = element.tagName === 'SPAN' && fontSize === undefined;
  if (inheritsFontSize) return;
  const multiplier = getMultiplier(props);
  element.style.fontSize = `${(fontSize ?? DEFAULT_FONT_SIZE) * multiplier}px`;
  if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
}

function shrinkToFit(element: HTMLElement): void {
  let fontSize = Number.parseFloat(element.style.fontSize);
  while (element.scrollWidth > element.clientWidth && fontSize > 1) {
    fontSize -= 0.5;
    element.style.fontSize = `${fontSize}px`;
  }
}

function scaleRenderedText(): void {
  const elements = Array.from(document.body.querySelectorAll<HTMLElement>('*'));
  const texts = elements.flatMap((element) => {
    const props = findTextProps(element);
    return props ? [{ element, props }] : [];
  });
  for (const { element, props } of texts) scaleElement(element, props);
  for (const { element, props } of texts) if (props.adjustsFontSizeToFit) shrinkToFit(element);
}

const renderObserver = new MutationObserver(scaleRenderedText);

/** Scales the text on screen, and any text that renders later. Call it again after a resize. */
export function setTextScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  scaleRenderedText();
  renderObserver.observe(document.body, { childList: true, characterData: true, subtree: true });
}
