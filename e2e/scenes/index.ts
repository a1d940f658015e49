import { ACCOUNT_SCREENS } from './tables/accountScreens';
import { AGENDA_SCREENS } from './tables/agendaScreens';
import { ASSISTANT_SCREENS } from './tables/assistantScreens';
import { INBOX_SCREENS } from './tables/inboxScreens';
import { REPORT_SCREENS } from './tables/reportScreens';
import { SALES_SCREENS } from './tables/salesScreens';
import type { Routes, Scene, ScreenEntry, ScreenTable } from './types';

export interface NamedScene extends Scene {
  name: string;
  routeName: string;
}

const SCREEN_TABLE: Record<string, ScreenEntry> = {
  ...ACCOUNT_SCREENS,
  ...AGENDA_SCREENS,
  ...ASSISTANT_SCREENS,
  ...INBOX_SCREENS,
  ...REPORT_SCREENS,
  ...SALES_SCREENS,
} satisfies ScreenTable<keyof Routes>;

/** Each screen with its data. */
export const SCREENS = Object.entries(SCREEN_TABLE).map(([routeName, entry]) => ({
  ...entry,
  name: `${routeName}.full`,
  routeName,
}));

/** The screens' other states, and their sheets and dialogs. */
export const SECONDARY_SCENES: NamedScene[] = SCREENS.flatMap(
  ({ routeName, user, getParams, scenes = {} }) =>
    Object.entries(scenes).map(([name, scene]) => ({
      user,
      getParams,
      ...scene,
      name: `${routeName}.${name}`,
      routeName,
    })),
);
