import {parentPort, workerData} from 'node:worker_threads';
import {threadHandlers} from './thread-handlers';
import type {SharedFile} from './platform/database/store';
import {serveCalls} from './platform/threads/serve-calls';

if (parentPort)
  serveCalls(parentPort, workerData as SharedFile, threadHandlers);
