import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { alertsReducer } from './alertsSlice';
import { clockReducer } from './clockSlice';
import { entitlementReducer } from './entitlementSlice';
import { historyReducer } from './historySlice';
import { ratesReducer } from './ratesSlice';
import { syncReducer } from './syncSlice';
import { toastReducer } from './toastSlice';
import { uiPrefsReducer } from './uiPrefsSlice';

const reducer = combineReducers({
  alerts: alertsReducer,
  clock: clockReducer,
  entitlement: entitlementReducer,
  history: historyReducer,
  rates: ratesReducer,
  sync: syncReducer,
  toast: toastReducer,
  uiPrefs: uiPrefsReducer,
});

export type RootState = ReturnType<typeof reducer>;

export function createAppStore(preloadedState?: Partial<RootState>) {
  return configureStore({
    reducer,
    preloadedState,
    // These development checks walk every price on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;
