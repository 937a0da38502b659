// Starts the thread when the server runs from source. The build bundles it under this same name.
import { tsImport } from 'tsx/esm/api';

await tsImport('./readerThread.ts', import.meta.url);
