interface NavigationState {
  routes: { name: string; params?: object }[];
}

/** The global `preview`, for the debugger's console and the end-to-end tests. */
export interface PreviewControls {
  readComponentProps(element: object): Record<string, unknown>;
  setFontScale(scale: number): void;
  /** Starts the app again without loading the bundle, with only `storedValues` in its storage. */
  restartApp(navigationState: NavigationState, storedValues: Record<string, string>): void;
}
