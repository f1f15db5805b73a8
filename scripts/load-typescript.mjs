// For threads that run the source: on Node 20, `--import tsx` acts on the main thread alone.
import {register} from 'tsx/esm/api';

register();
