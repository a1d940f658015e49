import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type React from 'react';

import type { AccountRoutes } from './accountRoutes';
import type { AgendaRoutes } from './agendaRoutes';
import type { AssistantRoutes } from './assistantRoutes';
import type { InboxRoutes } from './inboxRoutes';
import type { ReportRoutes } from './reportRoutes';
import type { SalesRoutes } from './salesRoutes';

export type TabRoutes = {
  Inbox: undefined;
  Customers: undefined;
  Agenda: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AgendaRoutes &
  AssistantRoutes &
  InboxRoutes &
  ReportRoutes &
  SalesRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** The screens that a feature adds to the root stack, by route name. */
export type ScreenRegistry = { [Name in keyof RootRoutes]?: React.FC<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
