import type { JSONColumnType } from 'kysely';

import type {
  Consultation,
  ConsultationStatus,
  MaterialLine,
  Measurements,
  Milestone,
  PlannedJob,
} from '#contract';

export interface ConsultationTables {
  consultations: {
    id: string;
    customerId: string;
    consultantId: string | null;
    topic: string;
    addressId: string | null;
    /** As she typed it, or copied from the address, which can be deleted. */
    city: string | null;
    room: JSONColumnType<Consultation['room'], string | null | undefined, string | null>;
    status: ConsultationStatus;
    lastSeq: number;
    customerUnread: number;
    consultantUnread: number;
    waitingSince: number | null;
    milestones: JSONColumnType<Milestone[], string | undefined>;
    /** The latest message or claim. Lists are sorted by it. */
    activeAt: number;
    createdAt: number;
  };
  /** A plan keeps the names and prices of the day it was sent. */
  plans: {
    id: string;
    consultationId: string;
    /** The first of the revisions that it is one of. */
    firstId: string;
    title: string | null;
    jobs: JSONColumnType<PlannedJob[]>;
    measurements: JSONColumnType<Measurements | null, string | null, string | null>;
    isWithdrawn: boolean;
    materials: JSONColumnType<MaterialLine[]>;
    notes: string;
    laborIdr: number;
    materialsIdr: number;
    serviceFeeIdr: number;
    estimateIdr: number;
    replacesId: string | null;
    replacedById: string | null;
    createdAt: number;
  };
  messages: {
    consultationId: string;
    seq: number;
    id: string;
    senderId: string;
    senderName: string | null;
    clientId: string;
    text: string | null;
    photoId: string | null;
    planId: string | null;
    sentAt: number;
  };
}
