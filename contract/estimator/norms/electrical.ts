import type { WorkNorm } from './workNorm';

export const electrical = {
  lightPoint: {
    item: '5.3.1.1',
    name: 'Instalasi titik lampu (hanya jalur kabel)',
    nameEn: 'Light point (wiring only)',
    unit: 'titik',
    trade: 'electrician',
    labour: { helper: 0.19, tradesperson: 0.318, lead: 0.032, foreman: 0.011 },
    materials: {
      cable: 8.8,
      conduit: 8.8,
      junctionBox: 1,
      conduitSocket: 5,
      conduitClamp: 10,
      wallPlug: 15,
      flexibleConduit: 1,
      conduitElbow: 4,
      insulatingTape: 0.5,
      wireNut: 4,
    },
  },
  socketPoint: {
    item: '5.1.5.13',
    name: 'Instalasi titik stop kontak (hanya jalur kabel)',
    nameEn: 'Socket point (wiring only)',
    unit: 'titik',
    trade: 'electrician',
    labour: { helper: 0.205, tradesperson: 0.342, lead: 0.034, foreman: 0.011 },
    materials: {
      cable: 14.3,
      conduit: 14.3,
      junctionBox: 1,
      conduitSocket: 8,
      conduitClamp: 8,
      wallPlug: 12,
      conduitElbow: 4,
      insulatingTape: 0.5,
      wireNut: 4,
    },
  },
  switch: {
    item: '5.1.5.1',
    name: 'Pasang saklar tunggal',
    nameEn: 'Fit a single switch',
    unit: 'buah',
    trade: 'electrician',
    labour: { helper: 0.031, tradesperson: 0.052, lead: 0.005, foreman: 0.002 },
    // The standard has 1.1, to cover fittings.
    materials: { switch: 1 },
  },
  socket: {
    item: '5.1.5.9',
    name: 'Pasang stop kontak',
    nameEn: 'Fit a socket',
    unit: 'buah',
    trade: 'electrician',
    labour: { helper: 0.026, tradesperson: 0.044, lead: 0.004, foreman: 0.001 },
    // The standard has 1.1, to cover fittings.
    materials: { socket: 1 },
  },
  downlight: {
    item: '5.3.1.47',
    name: 'Pasang downlight LED 9 W',
    nameEn: 'Fit a 9 W LED downlight',
    unit: 'buah',
    trade: 'electrician',
    labour: { helper: 0.064, tradesperson: 0.107, lead: 0.011, foreman: 0.004 },
    // The standard has 1.1, to cover fittings.
    materials: { downlight: 1 },
  },
  breakerBox: {
    item: '5.1.2.24',
    name: 'Pasang boks MCB',
    nameEn: 'Fit a breaker box',
    unit: 'buah',
    trade: 'electrician',
    labour: { helper: 0.105, tradesperson: 0.175, lead: 0.017, foreman: 0.006 },
    // The standard has 1.03, to cover fittings.
    materials: { breakerBox: 1 },
  },
} satisfies Record<string, WorkNorm>;
