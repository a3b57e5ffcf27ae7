import type { components } from '@/lib/api/schema';

type Schemas = components['schemas'];

export type Position = Schemas['Position'];
/** A position that may have a stored elevation, as tees, greens and pins do. */
export type ElevatedPosition = Position & Partial<Schemas['ElevatedPosition']>;
export type MultiPolygon = Schemas['MultiPolygon'];
export type Frame = Schemas['Frame'];
export type ElevationGrid = Schemas['ElevationGrid'];
export type TeeBox = Schemas['TeeBox'];
export type Green = Schemas['Green'];
export type Hazard = Schemas['Hazard'];
export type HoleGeometry = Schemas['HoleGeometry'];
export type Pin = Schemas['Pin'];
