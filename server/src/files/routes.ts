import type {fileRoutes} from '@hrms/core';
import type {Handlers} from '../platform/http/handlers';
import {uploadFile} from './upload';

export const fileHandlers: Handlers<typeof fileRoutes> = {
  uploadFile: (call, {file}) => uploadFile(call, file.data),
};
