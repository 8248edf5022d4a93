import { readFileSync } from 'node:fs';
import { TOWN_BOXES } from '../../../content/places/index.js';
import { countriesAround, placesNear, townsFrom } from '../../../domain/places.js';
import { packagePath } from '../../core/package-path.js';

const loaded = new Map();

/** A country's towns are read when they are first asked for, so that starting the server costs nothing. */
export function townsOf(country) {
  if (!loaded.has(country)) {
    const file = packagePath('content', 'places', 'towns', `${country}.json`);
    loaded.set(country, townsFrom(country, JSON.parse(readFileSync(file, 'utf8'))));
  }
  return loaded.get(country);
}

export const townsAround = (pin, margin) => countriesAround(TOWN_BOXES, pin, margin).flatMap(townsOf);

export const nearestTown = (pin) => placesNear(townsAround(pin), pin)[0];
