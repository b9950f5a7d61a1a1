import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'toast',
  // An object, so that the same words shown twice restart the timer.
  initialState: null as { text: string } | null,
  reducers: {
    toastShown: (_, { payload: text }: PayloadAction<string>) => ({ text }),
    toastExpired: () => null,
  },
});

export const { toastShown, toastExpired } = slice.actions;
export const toastReducer = slice.reducer;
