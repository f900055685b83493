import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings, type Units } from '../model/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    themeChanged(settings, action: PayloadAction<Settings['theme']>) {
      settings.theme = action.payload;
    },
    /** Takes one unit or a whole preset. */
    unitsChanged(settings, action: PayloadAction<Partial<Units>>) {
      Object.assign(settings.units, action.payload);
    },
    languageChanged(settings, action: PayloadAction<Settings['language']>) {
      settings.language = action.payload;
    },
    speechEnabledChanged(settings, action: PayloadAction<boolean>) {
      settings.isSpeechEnabled = action.payload;
    },
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectUnits: (settings) => settings.units,
  },
});

export const { themeChanged, unitsChanged, languageChanged, speechEnabledChanged } =
  settingsSlice.actions;
export const { selectSettings, selectUnits } = settingsSlice.selectors;
