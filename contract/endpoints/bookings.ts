import * as z from 'zod';

import { problem, problemCommand, problemInput, report, reportInput } from '../schemas/aftercare';
import {
  bookingCommand,
  bookingInput,
  paymentDecision,
  proofInput,
} from '../schemas/bookingCommands';
import { booking, bookingCounts, bookingDetail, bookingQuery, payment } from '../schemas/bookings';
import { crewOption, crewQuery, crewSuggestions } from '../schemas/crews';
import { exportQuery, dateRange } from '../schemas/business';
import { changeEffect, changeInput } from '../schemas/changes';
import { pageOf, pageQuery } from '../schemas/fields';
import { customers, operators, xlsxType, type EndpointTable } from './endpoint';

const parties = [...customers, ...operators] as const;

export const bookingEndpoints = {
  createBooking: {
    summary: 'Save and price a draft: your own, or as an operator for a customer who phones in',
    method: 'POST',
    path: '/bookings',
    access: parties,
    body: bookingInput,
    response: bookingDetail,
    creates: true,
  },
  listBookings: {
    summary: 'List your bookings, or all of them as an operator',
    method: 'GET',
    path: '/bookings',
    access: parties,
    query: bookingQuery,
    response: pageOf(booking),
  },
  countBookings: {
    summary: 'Count bookings by status and by task',
    method: 'GET',
    path: '/bookings/counts',
    access: operators,
    response: bookingCounts,
  },
  exportBookings: {
    summary: 'Export the bookings and ledger entries of a date range as CSV',
    method: 'GET',
    path: '/bookings/export',
    access: operators,
    query: exportQuery,
    response: 'text/csv',
  },
  exportWorkbook: {
    summary: 'Export the same as an Excel workbook',
    method: 'GET',
    path: '/bookings/export.xlsx',
    access: operators,
    query: dateRange,
    response: xlsxType,
  },
  findBookingsOnDates: {
    summary: 'See which live bookings have work on these dates',
    method: 'GET',
    path: '/bookings/on-dates',
    access: operators,
    query: dateRange,
    response: z.object({ bookings: z.array(booking) }),
  },
  getBooking: {
    summary: 'Read a booking',
    method: 'GET',
    path: '/bookings/:id',
    access: parties,
    response: bookingDetail,
  },
  actOnBooking: {
    summary: 'Take a step in the booking process',
    method: 'PATCH',
    path: '/bookings/:id',
    access: parties,
    body: bookingCommand,
    response: bookingDetail,
  },
  listCrewOptions: {
    summary: 'See who is free for a booking',
    method: 'GET',
    path: '/bookings/:id/crew-options',
    access: operators,
    query: crewQuery,
    response: pageOf(crewOption),
  },
  suggestCrews: {
    summary: 'Suggest free workers for every job of a booking',
    method: 'GET',
    path: '/bookings/:id/crew-suggestions',
    access: operators,
    response: crewSuggestions,
  },
  previewChange: {
    summary: 'See what a change would do, without proposing it',
    method: 'POST',
    path: '/bookings/:id/change-preview',
    access: parties,
    body: changeInput,
    response: changeEffect,
  },
  addPayment: {
    summary: 'Send a proof of payment',
    method: 'POST',
    path: '/bookings/:id/payments',
    access: customers,
    body: proofInput,
    response: payment,
    creates: true,
  },
  decidePayment: {
    summary: 'Verify or reject a proof',
    method: 'PATCH',
    path: '/bookings/:id/payments/:paymentId',
    access: operators,
    body: paymentDecision,
    response: payment,
  },
  postReport: {
    summary: 'Post a progress report',
    method: 'POST',
    path: '/bookings/:id/reports',
    access: operators,
    body: reportInput,
    response: report,
    creates: true,
  },
  listReports: {
    summary: "List a booking's progress reports, newest first",
    method: 'GET',
    path: '/bookings/:id/reports',
    access: parties,
    query: pageQuery,
    response: pageOf(report),
  },
  reportProblem: {
    summary: 'Report a problem with the work',
    method: 'POST',
    path: '/bookings/:id/problems',
    access: parties,
    body: problemInput,
    response: problem,
    creates: true,
  },
  listProblems: {
    summary: "List a booking's problems, newest first",
    method: 'GET',
    path: '/bookings/:id/problems',
    access: parties,
    query: pageQuery,
    response: pageOf(problem),
  },
  actOnProblem: {
    summary: 'Resolve or reopen a problem',
    method: 'PATCH',
    path: '/bookings/:id/problems/:problemId',
    access: parties,
    body: problemCommand,
    response: problem,
  },
} as const satisfies EndpointTable;
