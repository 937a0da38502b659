import * as z from 'zod';

import { limits } from '../limits';
import { clearableText, name } from './fields';
import { jobInput, jobList, materialInputs, materialLine, plannedJob } from './job';

/** The app's drawings that an operator can give a common job. */
export const jobPictures = [
  'toolbox',
  'tap',
  'toilet',
  'washbasin',
  'waterTank',
  'socket',
  'lamp',
  'airConditioner',
  'paint',
  'wall',
  'tiles',
  'roof',
  'ceiling',
  'door',
  'fence',
] as const;
export type JobPicture = (typeof jobPictures)[number];

export const commonJobInput = z.strictObject({
  name,
  nameEn: clearableText(limits.nameLength),
  /** What else customers call it, in either language. */
  otherWords: clearableText(limits.noteLength),
  picture: z.enum(jobPictures).optional(),
  jobs: jobList(jobInput),
  materials: materialInputs.optional(),
  active: z.boolean().optional(),
});

/** A ready-made order, at today's catalogue. */
export const commonJob = z.object({
  id: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  otherWords: z.string().nullable(),
  picture: z.enum(jobPictures),
  active: z.boolean(),
  jobs: z.array(plannedJob),
  materials: z.array(materialLine),
  laborIdr: z.number(),
  materialsIdr: z.number(),
  serviceFeeIdr: z.number(),
  totalIdr: z.number(),
  /** What it needs that is no longer offered. While there is any, only operators see it. */
  withdrawn: z.array(
    z.object({
      kind: z.enum(['trade', 'material']),
      id: z.string(),
      name: z.string(),
      nameEn: z.string().nullable(),
    }),
  ),
});
export type CommonJob = z.infer<typeof commonJob>;
