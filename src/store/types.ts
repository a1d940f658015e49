import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { RealtimeClient } from '@core/realtime/RealtimeClient';
import type { Services } from '@core/services/types';

import type { RootState } from './rootReducer';

export type { RootState };

export interface ThunkExtra {
  services: Services;
  realtime: RealtimeClient;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
