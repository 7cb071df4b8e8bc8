import { createAction } from "@reduxjs/toolkit";

/** Dispatched on each minute while the app is active, and at each ring transition. */
export const clockTicked = createAction("clock/ticked");

/** The payload maps each stored collection's name to its validated data. */
export const storageLoaded = createAction("storage/loaded");

/** Dispatched before a sound or wake-up preview plays, so that other playback yields. */
export const previewStarted = createAction("audio/previewStarted");
