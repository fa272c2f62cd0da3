import { createSlice, PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, action: PayloadAction<Toast>) {
      state.current = action.payload;
    },
    hideToast(state) {
      state.current = null;
    },
  },
});

export const { showToast, hideToast } = toastSlice.actions;
