import type { Consultation, Message, MessageInput } from './schemas/consultations';
import type { Plan } from './schemas/plans';
import type { ErrorBody } from './schemas/errors';
import type { Notification } from './schemas/notifications';

/** What the app sends over Socket.IO, and what each is acknowledged with. */
export interface SocketCalls {
  join: { payload: string; result: { lastSeq: number } };
  'message:send': { payload: MessageInput; result: Message };
}

type Nothing = Record<string, never>;

/** What the server sends over Socket.IO. */
export interface LiveEvents {
  'message:new': Message;
  'plan:new': Plan;
  'consultation:claimed': Consultation;
  'consultation:changed': { id: string };
  'booking:changed': { id: string };
  'notification:new': Notification;
  'notifications:changed': Nothing;
  'catalogue:changed': Nothing;
  /** `id` is the worker's. */
  'timeOff:changed': { id: string };
  'settings:changed': Nothing;
  'addresses:changed': Nothing;
  'profile:changed': Nothing;
  'people:changed': Nothing;
  /** Events may have been lost between server processes: fetch what is on screen again. */
  resync: Nothing;
}

export type ClientToServerEvents = {
  [Name in keyof SocketCalls]: (
    payload: SocketCalls[Name]['payload'],
    acknowledge: (answer: SocketCalls[Name]['result'] | ErrorBody) => void,
  ) => void;
};

export type ServerToClientEvents = {
  [Name in keyof LiveEvents]: (payload: LiveEvents[Name]) => void;
} & {
  /**
   * Sent on connecting to a socket whose `auth` has `reportQuiet: true`. It would have heard no event
   * for this long, so whatever it has read since then is still current.
   */
  quiet: (report: { forMs: number }) => void;
};
