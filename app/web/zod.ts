import {config} from 'zod';

// Zod tries `new Function` as schemas are made, which the content security policy reports.
config({jitless: true});
