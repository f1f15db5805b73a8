import {parentPort, workerData} from 'node:worker_threads';
import {listeners} from './listeners';
import type {SharedFile} from './platform/database/store';
import {serveCalls} from './platform/threads/serve-calls';
import {threadHandlers} from './thread-handlers';

if (parentPort)
  serveCalls(parentPort, workerData as SharedFile, threadHandlers, listeners);
