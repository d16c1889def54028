import { useState } from 'react';
import type { ShownScene } from './scenes';
import { readSpot, SPOT_WIDTH, type Aim, type Placing, type Spot } from './spots';

const MOST_SPOTS = 9;

interface Spots {
  /** Without one, the viewfinder is live. */
  scene?: ShownScene;
  spots: Spot[];
  placing?: Placing;
  /** Why the last tap or photo gave no reading. */
  refusal?: string;
}

export interface SpotMeter extends Spots {
  show: (scene?: ShownScene) => void;
  add: (aim: Aim) => void;
  remove: (spot: Spot) => void;
  place: (placing?: Placing) => void;
  clear: () => void;
  refuse: (refusal: string) => void;
}

/** Between the camera's pictures the light is the same, so spots keep their readings. A photo has its own light. */
export function withScene({ scene: before, spots, placing }: Spots, scene?: ShownScene): Spots {
  if (before?.fit === 'contain' || scene?.fit === 'contain') return { scene, spots: [] };
  return { scene, placing, spots: spots.map(({ number, ev100 }) => ({ number, ev100 })) };
}

/** A second tap on a spot adds none, since it would count twice in the mean. */
export function withSpot(state: Spots, aim: Aim): Spots {
  const { scene, spots } = state;
  const isTaken = spots.some(
    (spot) => spot.aim && Math.hypot(spot.aim.x - aim.x, spot.aim.y - aim.y) < SPOT_WIDTH,
  );
  if (!scene || isTaken) return state;
  if (spots.length >= MOST_SPOTS)
    return { ...state, refusal: `${MOST_SPOTS} spots are the most. Remove one first.` };
  const reading = readSpot(scene, aim);
  if ('trouble' in reading)
    return {
      ...state,
      refusal: `That spot is ${reading.trouble} in this picture, or nearly, so it has no figure`,
    };
  const number = (spots.at(-1)?.number ?? 0) + 1;
  return { ...state, spots: [...spots, { ...reading, number, aim }], refusal: undefined };
}

export function useSpots(): SpotMeter {
  const [state, setState] = useState<Spots>({ spots: [] });
  return {
    ...state,
    show: (scene) => setState((current) => withScene(current, scene)),
    add: (aim) => setState((current) => withSpot(current, aim)),
    remove: ({ number }) =>
      setState(({ scene, spots, placing }) => ({
        scene,
        spots: spots.filter((spot) => spot.number !== number),
        placing: placing?.number === number ? undefined : placing,
      })),
    place: (placing) => setState((current) => ({ ...current, placing, refusal: undefined })),
    refuse: (refusal) => setState((current) => ({ ...current, refusal })),
    clear: () => setState(({ scene }) => ({ scene, spots: [] })),
  };
}
