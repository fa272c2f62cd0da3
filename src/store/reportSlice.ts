import { createSlice } from '@reduxjs/toolkit';

export const reportSlice = createSlice({ name: 'report', initialState: {}, reducers: {} });
