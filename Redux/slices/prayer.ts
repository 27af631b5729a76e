// The prayer state.
import { createSlice } from '@reduxjs/toolkit';

export const prayerSlice = createSlice({ name: 'prayer', initialState: {}, reducers: {} });
