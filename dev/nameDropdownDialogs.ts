/**
 * In a browser the dropdown's list becomes an ARIA dialog, which the library has no way to name. A
 * screen reader would announce only "dialog", so each takes the name of the button that opened it.
 */
export function nameDropdownDialogs(): void {
  new MutationObserver(() => {
    const name = document.querySelector('[aria-expanded="true"]')?.ariaLabel;
    if (name) document.querySelector('[role="dialog"]')?.setAttribute('aria-label', name);
  }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
