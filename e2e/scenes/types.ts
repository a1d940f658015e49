import type { Page } from '@playwright/test';

import type { RootRoutes, TabRoutes } from '../../src/shared/types/navigation';
import type { SceneData } from './seed/seedScenes';

export type Routes = Omit<RootRoutes, 'Tabs'> & TabRoutes;

/** The name of a button to press, or any other action. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** One state of a screen, or one of its sheets or dialogs. */
export interface Scene<Params = object | undefined> {
  /** The default is `owner`. */
  user?: keyof SceneData['sessions'] | 'signedOut';
  getParams?(records: SceneData['records']): Params;
  steps?: Step[];
  /** True if the last step loads data, which gives the scene a loading, error and offline state. */
  hasOwnQuery?: boolean;
  /** Matches the accessibility violations that are intended. */
  allowedViolations?: RegExp;
}

export interface ScreenEntry<Params = object | undefined> extends Scene<Params> {
  /** True for a screen that waits for no request, and so has no loading, error or offline state. */
  isStatic?: boolean;
  /** Each inherits `user` and `getParams` from its screen. */
  scenes?: Record<string, Scene<Params>>;
}

/** Requires an entry for each route, with `getParams` if the route requires parameters. */
export type ScreenTable<Name extends keyof Routes> = {
  [Key in Name]: ScreenEntry<Routes[Key]> &
    (undefined extends Routes[Key] ? unknown : Required<Pick<Scene<Routes[Key]>, 'getParams'>>);
};
