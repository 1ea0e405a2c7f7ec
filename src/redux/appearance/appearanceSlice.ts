import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { ACCENT_NAMES, DEFAULT_ACCENT } from '../../theme';

export const appearanceSchema = z.object({
  mode: z.enum(['system', 'light', 'dark']),
  accent: z.enum(ACCENT_NAMES),
});

type AppearanceSettings = z.infer<typeof appearanceSchema>;

const initialState: AppearanceSettings = { mode: 'system', accent: DEFAULT_ACCENT };

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    appearanceChanged: (state, { payload }: PayloadAction<Partial<AppearanceSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectAppearance: state => state },
});

export const { appearanceChanged } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;
