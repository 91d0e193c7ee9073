import { readFileSync } from 'node:fs';
import path from 'node:path';
import { mediaRoutes, safetyRoutes, type SafetyReport } from '@dutyline/core';
import { pairDevice, type ApiCaller } from '../api/testAccounts';
import { buildFileForm } from '../api/testRecords';

/** Pairs a camera with the vehicle, and posts an event and its clip with the camera's own token. */
export async function simulateDashcam(
  manager: ApiCaller,
  report: Pick<SafetyReport, 'vehicleId' | 'type' | 'at'> & Partial<SafetyReport>,
): Promise<{ id: string }> {
  const camera = await pairDevice(manager, report.vehicleId, {
    type: 'dashcam',
    serial: `CAM-${report.vehicleId.slice(0, 6)}`,
  });
  const id = crypto.randomUUID();
  const clipKey = crypto.randomUUID();
  await camera.send(safetyRoutes.report, { body: { ...report, id, clipKey } });
  await camera.send(mediaRoutes.upload, {
    query: { key: clipKey },
    body: buildFileForm(readFileSync(path.join(__dirname, '../samples/clip.mp4')), 'video/mp4'),
  });
  return { id };
}
