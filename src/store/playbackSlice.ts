import { createSlice } from '@reduxjs/toolkit';

export const playbackSlice = createSlice({ name: 'playback', initialState: {}, reducers: {} });
