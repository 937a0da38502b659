import {
  consultation,
  consultationCommand,
  consultationInput,
  consultationQuery,
  message,
  messageQuery,
  readMark,
} from '../schemas/consultations';
import { pageOf } from '../schemas/fields';
import { plan, planInput, planRevision } from '../schemas/plans';
import { consultants, customers, type EndpointTable } from './endpoint';

const parties = [...customers, ...consultants] as const;

export const consultationEndpoints = {
  createConsultation: {
    summary: 'Start a free consultation',
    method: 'POST',
    path: '/consultations',
    access: customers,
    body: consultationInput,
    response: consultation,
    creates: true,
  },
  listConsultations: {
    summary: 'List your consultations, or the queue',
    method: 'GET',
    path: '/consultations',
    access: parties,
    query: consultationQuery,
    response: pageOf(consultation),
  },
  getConsultation: {
    summary: 'Read a consultation',
    method: 'GET',
    path: '/consultations/:id',
    access: parties,
    response: consultation,
  },
  actOnConsultation: {
    summary: 'Claim, release or close a consultation',
    method: 'PATCH',
    path: '/consultations/:id',
    access: parties,
    body: consultationCommand,
    response: consultation,
  },
  listMessages: {
    summary: 'List messages, latest first or oldest first from afterSeq',
    method: 'GET',
    path: '/consultations/:id/messages',
    access: parties,
    query: messageQuery,
    response: pageOf(message),
  },
  markChatRead: {
    summary: 'Mark messages as read',
    method: 'POST',
    path: '/consultations/:id/read',
    access: parties,
    body: readMark,
  },
  createPlan: {
    summary: 'Send a plan',
    method: 'POST',
    path: '/plans',
    access: consultants,
    body: planInput,
    response: plan,
    creates: true,
  },
  getPlan: {
    summary: 'Read a plan',
    method: 'GET',
    path: '/plans/:id',
    access: parties,
    response: plan,
  },
  revisePlan: {
    summary: 'Send a revision, which has a new id',
    method: 'PATCH',
    path: '/plans/:id',
    access: consultants,
    body: planRevision,
    response: plan,
  },
  withdrawPlan: {
    summary: 'Withdraw a plan, so that it can no longer be booked',
    method: 'DELETE',
    path: '/plans/:id',
    access: consultants,
  },
} as const satisfies EndpointTable;
