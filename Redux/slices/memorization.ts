// The memorization state.
import { createSlice } from '@reduxjs/toolkit';

export const memorizationSlice = createSlice({ name: 'memorization', initialState: {}, reducers: {} });
