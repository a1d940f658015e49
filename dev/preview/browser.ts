export interface BrowserElement {
  style: { fontSize: string; setProperty(name: string, value: string): void };
  closest(selector: string): BrowserElement;
}

interface BrowserGlobals {
  location: { href: string };
  document: {
    body: BrowserElement;
    getElementById(id: string): never;
    createElement(tagName: 'a'): { href: string; download: string; click(): void };
    querySelectorAll(selector: string): Iterable<BrowserElement>;
  };
  visualViewport: { dispatchEvent(event: object): void };
  getComputedStyle(element: BrowserElement): { fontSize: string; lineHeight: string };
  Event: new (type: string) => object;
  MutationObserver: new (callback: () => void) => {
    observe(target: BrowserElement, options: object): void;
  };
}

/** The app's tsconfig excludes the DOM library, so that `src/` cannot use it by accident. */
export const browser = globalThis as unknown as BrowserGlobals;
