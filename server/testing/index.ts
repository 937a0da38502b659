export { createClient, type ApiClient, type LooseRequest } from './client';
export { plainImage } from './photos';
export { startPostgres, type PostgresCluster } from './postgres';
export { connectSocket, type TestSocket } from './socket';
export { createStorage, type TestStorage } from './storage';
export {
  serverForTest,
  startTestServer,
  type SignedInClient,
  type TestServer,
  type TestServerOptions,
} from './testServer';
export { runCommand, type Command } from './command';
export { startStandIn, type ReceivedRequest, type StandInAnswer } from './standIn';
export { sampleAddress } from './addresses';
export { startSeaweedFs, type TestBucket } from './seaweedFs';
