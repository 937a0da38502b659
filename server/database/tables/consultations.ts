import type { JSONColumnType } from 'kysely';

import type { ConsultationStatus, MaterialLine, Milestone, PricedTrade } from '#contract';

export interface ConsultationTables {
  consultations: {
    id: string;
    customerId: string;
    consultantId: string | null;
    topic: string;
    addressId: string | null;
    /** As she typed it, or copied from the address, which can be deleted. */
    city: string | null;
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
    tradeId: string;
    trade: JSONColumnType<PricedTrade>;
    workerCount: number;
    days: number;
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
