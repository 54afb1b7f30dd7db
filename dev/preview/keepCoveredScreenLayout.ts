const COVERED_SCREEN_RULE = `#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * A phone keeps the layout of a screen that another one covers. React Navigation's web stack sets
 * `display: none` instead, so FlashList measures each row as 0 high, mounts all of them, loads every
 * page and loses its scroll position.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
