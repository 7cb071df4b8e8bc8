import { MINUTE_MS } from "@/utils/time";

import { addDays, getLocalDate, toInstant } from "../calendar";

// A layer is `{ soundId, volume }`, with `volume` in 0..1.

export const MAX_LAYER_COUNT = 3;

const NEW_LAYER_VOLUME = 0.5;

export const PRESET_MIXES = [
    {
        id: "fallingAsleep",
        name: "Falling asleep",
        layers: [
            { soundId: "rain", volume: 0.6 },
            { soundId: "fireplace", volume: 0.4 },
            { soundId: "crickets", volume: 0.2 }
        ]
    },
    {
        id: "deepSleep",
        name: "Deep sleep",
        layers: [
            { soundId: "brown-noise", volume: 0.5 },
            { soundId: "fan", volume: 0.3 }
        ]
    },
    {
        id: "earlyMorning",
        name: "Early morning",
        layers: [
            { soundId: "stream", volume: 0.45 },
            { soundId: "wind", volume: 0.25 },
            { soundId: "morning-birds", volume: 0.15 }
        ]
    }
];

const hasSameSounds = (firstLayers, secondLayers) =>
    firstLayers.length === secondLayers.length &&
    firstLayers.every(({ soundId }) => hasLayer(secondLayers, soundId));

export const findPresetMix = (layers) =>
    PRESET_MIXES.find((preset) => hasSameSounds(preset.layers, layers)) ?? null;

export const hasLayer = (layers, soundId) =>
    layers.some((layer) => layer.soundId === soundId);

export const addLayer = (layers, soundId) => [
    ...layers,
    { soundId, volume: NEW_LAYER_VOLUME }
];

export const removeLayer = (layers, soundId) =>
    layers.filter((layer) => layer.soundId !== soundId);

export const replaceLayer = (layers, nextLayer) =>
    layers.map((layer) => (layer.soundId === nextLayer.soundId ? nextLayer : layer));

/** Returns the first instant after `now` with the wall-clock time `timeMinutes`. */
export const getStopAt = ({ timeMinutes, now, timeZone }) => {
    const today = getLocalDate(now, timeZone);
    return [today, addDays(today, 1)]
        .map((date) => toInstant({ date, timeMinutes, timeZone }))
        .find((instant) => instant > now);
};

export const getMixFadeOut = (stopAt) => ({ startAt: stopAt - MINUTE_MS, endAt: stopAt });
