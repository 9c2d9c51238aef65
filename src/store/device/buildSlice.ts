import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  demo: false,
  /** Undefined in a live build, and in the plain demo. */
  demoScenario: undefined as string | undefined,
  hasSummary: false,
  /** The summary comes from an endpoint, and not from the demo. */
  sendsSummary: false,
  hasPrivacyPolicy: false,
  /** System settings can be opened, as they cannot from a browser. */
  opensSettings: false,
  ownFontScale: 1,
};

/** What this build on this platform is and can do. It is set once, at start. */
export const buildSlice = createSlice({
  name: 'build',
  initialState,
  reducers: {
    buildRead: (_, { payload }: PayloadAction<typeof initialState>) => payload,
  },
});

export const { buildRead } = buildSlice.actions;
