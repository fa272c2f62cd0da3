import { createSlice } from '@reduxjs/toolkit';

export const importSlice = createSlice({ name: 'import', initialState: {}, reducers: {} });
