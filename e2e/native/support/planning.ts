import { press, seeIn, type } from './user';

/**
 * From a chat whose customer named no room to the sent plan of a 2 × 2.5 m bathroom. Gives the
 * number of taps and fields.
 */
export async function planBathroom(): Promise<number> {
  const steps = [
    () => press('Write a plan'),
    () => press('Bathroom', 'radio'),
    () => type('Length', '2'),
    () => type('Width', '2.5'),
    () => type('Person-days', '4'),
    () => press('Send plan'),
  ];
  for (const step of steps) await step();
  await seeIn('plan-card', '7 jobs');
  return steps.length;
}
