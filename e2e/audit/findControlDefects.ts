/** Runs in the page, so it is self-contained. Lists the controls that are smaller than `minSize` or extend past a side of the screen. */
export function findControlDefects(minSize: number): string[] {
  const controls = document.querySelectorAll(
    'main :is(input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab])',
  );
  return [...controls]
    .filter(control => !control.closest('[inert]') && control.checkVisibility())
    .flatMap(control => {
      const { left, right, width, height } = control.getBoundingClientRect();
      const name = control.getAttribute('aria-label');
      if (Math.round(Math.min(width, height)) < minSize) {
        return `"${name}" measures ${width} × ${height}`;
      }
      return left < 0 || right > innerWidth
        ? `"${name}" overflows the screen`
        : [];
    });
}
