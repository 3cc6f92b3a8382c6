import { createHttpFunction, createScheduledFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { deleteUnattachedMedia } from './deleteUnattachedMedia';
import { serveGetMedia } from './getMedia';
import { serveUploadMedia } from './uploadMedia';

export function createMediaFunctions(context: ServerContext): CloudFunctions {
  return {
    // Decoded images do not fit the default of 80 concurrent requests in 256 MiB.
    uploadMedia: createHttpFunction(context, serveUploadMedia, { method: 'POST', memory: '1GiB', concurrency: 16 }),
    getMedia: createHttpFunction(context, serveGetMedia, { method: 'GET' }),
    deleteUnattachedMedia: createScheduledFunction(context, deleteUnattachedMedia, 'every 24 hours'),
  };
}
