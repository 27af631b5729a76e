// The quran state.
import { createSlice } from '@reduxjs/toolkit';

export const quranSlice = createSlice({ name: 'quran', initialState: {}, reducers: {} });
