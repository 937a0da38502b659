import { claimInstallation, migrate, openDatabase, type DatabaseLocation } from '../database';
import { startPushSender, type FcmOptions } from '../features/notifications';
import type { Services } from '../services';
import {
  createHub,
  noticeOtherWriters,
  relayThroughPostgres,
  type SocketServer,
} from '../transport/live';

/** What a command or a test chooses. The rest of the services follow from it. */
export interface ServiceOptions extends Pick<
  Services,
  'clock' | 'log' | 'photoStore' | 'codeSender' | 'allowances' | 'isDemo' | 'reviewSignIn'
> {
  database: DatabaseLocation;
  /** Left out, no pushes are sent. */
  fcm?: FcmOptions;
}

export interface OpenServices {
  services: Services;
  io: SocketServer;
  close(): Promise<void>;
}

/** Opens the database, brings it up to date and builds the services around it. */
export async function openServices(options: ServiceOptions): Promise<OpenServices> {
  const { database, fcm, ...chosen } = options;
  const db = openDatabase(database, chosen.log);
  try {
    // One transaction, so a database that is refused is also left as it was.
    const { signingKey } = await db.transaction().execute(async (trx) => {
      await migrate(trx);
      return claimInstallation(trx, chosen.isDemo);
    });
    const hub =
      database.kind === 'postgres'
        ? await relayThroughPostgres(createHub(), { url: database.url, log: chosen.log })
        : await noticeOtherWriters(createHub(), db);
    const { io, live, signals } = hub;
    const pushSender = fcm ? startPushSender(fcm, () => services) : null;
    const services: Services = { ...chosen, db, live, signals, signingKey, pushSender };
    return {
      services,
      io,
      async close() {
        await pushSender?.stop();
        await hub.close();
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
