import { AccessibilityInfo, TextInput } from 'react-native';

type WebTextInputState = {
  currentlyFocusedField: () => unknown;
  currentlyFocusedInput: () => unknown;
};

function focusElement(element: HTMLElement): void {
  if (!element.closest('[role=dialog]')?.contains(document.activeElement)) {
    element.tabIndex = -1;
    element.focus({ preventScroll: true });
  }
}

function announceInLiveRegion(message: string): void {
  document.getElementById('announcements')?.replaceChildren(message);
}

/** Screen readers on a phone cannot reach hidden views; `inert` gives the Tab key the same limit. */
function mirrorHiddenToInert(mutations: MutationRecord[]): void {
  for (const { target } of mutations) {
    const element = target as HTMLElement;
    element.inert = element.getAttribute('aria-hidden') === 'true';
  }
}

/** A browser scrolls even an `overflow: hidden` element to reveal its focused child; a phone does not. */
function resetClippedScroll({ target }: Event): void {
  if (
    target instanceof HTMLDivElement &&
    getComputedStyle(target).overflow === 'hidden'
  ) {
    target.scrollTo(0, 0);
  }
}

/** Adds the React Native APIs that the app or its libraries call and react-native-web lacks. */
export function completeReactNativeWeb(): void {
  const inputState = TextInput.State as unknown as WebTextInputState;
  inputState.currentlyFocusedInput = inputState.currentlyFocusedField;

  AccessibilityInfo.sendAccessibilityEvent = element =>
    focusElement(element as unknown as HTMLElement);
  AccessibilityInfo.announceForAccessibility = announceInLiveRegion;

  document.addEventListener('scroll', resetClippedScroll, { capture: true });
  new MutationObserver(mirrorHiddenToInert).observe(document.body, {
    subtree: true,
    attributeFilter: ['aria-hidden'],
  });
}
