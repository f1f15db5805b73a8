import closeWithGrace from 'close-with-grace';
import type {assemble} from './start';

// Docker kills a container 10 seconds after it has asked it to stop.
const DEADLINE_MS = 9000;

/** Ends the process in time on a signal or a fault, whatever is still unfinished. */
export function stopInTime(node: Awaited<ReturnType<typeof assemble>>) {
  const {log} = node.server;
  closeWithGrace(
    {
      delay: DEADLINE_MS,
      logger: log,
      // A process that has crashed can't be trusted to run anything more.
      skip: ['SIGABRT', 'SIGBUS', 'SIGFPE', 'SIGILL', 'SIGSEGV', 'SIGTRAP'],
    },
    async ({err}) => {
      if (err) log.fatal({err}, 'stopping after a fault');
      await node.stop();
    },
  );
  // It may have held the turn to write, so only a new process can go on.
  void node.threadEnded?.then((error) => {
    throw error;
  });
}
