interface BrowserGlobals {
  location: { href: string };
  document: {
    getElementById(id: string): never;
    createElement(tagName: 'a'): { href: string; download: string; click(): void };
  };
}

/** The app's tsconfig excludes the DOM library, so that `src/` cannot use it by accident. */
export const browser = globalThis as unknown as BrowserGlobals;
