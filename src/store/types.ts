import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Adapters } from '@/adapters';

import type { combinedReducer } from './root-reducer';

export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = ThunkDispatch<RootState, Adapters, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Adapters, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, Adapters>;
