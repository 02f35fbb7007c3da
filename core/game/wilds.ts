import tables from '@/assets/game-data.json';
import { indexGame } from './indexGame';
import type { GameTables } from './types';

/** The game as shipped. Rules take a Game as a parameter, so tests can give them a small one. */
export const wilds = indexGame(tables as GameTables);
