// The tasbih state.
import { createSlice } from '@reduxjs/toolkit';

export const tasbihSlice = createSlice({ name: 'tasbih', initialState: {}, reducers: {} });
