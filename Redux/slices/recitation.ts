// The recitation state.
import { createSlice } from '@reduxjs/toolkit';

export const recitationSlice = createSlice({ name: 'recitation', initialState: {}, reducers: {} });
