interface Fiber {
  type: unknown;
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
}

/**
 * Returns the props of the components that rendered the DOM node `element`. react-native-web
 * ignores some props that a phone applies, such as `hitSlop` and `maxFontSizeMultiplier`.
 */
export function readComponentProps(element: object): Record<string, unknown> {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let props = {};
  let fiber: Fiber | null = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}
