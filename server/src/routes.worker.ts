import {parentPort, workerData} from 'node:worker_threads';
import {crewHandlers} from './crew-handlers';
import type {SharedFile} from './platform/database/store';
import {runErrands} from './platform/threads/hand';

if (parentPort) runErrands(parentPort, workerData as SharedFile, crewHandlers);
