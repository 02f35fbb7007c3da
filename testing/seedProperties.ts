import { configureGlobal } from 'fast-check';

// A fixed seed keeps CI repeatable; set SEED to explore other inputs.
configureGlobal({ seed: Number(process.env.SEED ?? 1041) });
