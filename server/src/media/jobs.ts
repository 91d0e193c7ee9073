import type { Job } from '../infrastructure/jobs/jobQueue';

export const deleteAbandonedUploadsJob: Job<unknown> = {
  name: 'deleteAbandonedUploads',
  maxAttemptCount: 1,
  run: ({ mediaStore }) => mediaStore.deleteStaleFiles(),
};
