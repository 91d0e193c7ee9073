import { KILOMETERS_PER_MILE, MINUTE_MS } from '@dutyline/core';
import { FormTextField } from '@dutyline/mobile/src/components/common';
import { useSchemaForm } from '@dutyline/mobile/src/hooks/useSchemaForm';
import { buildTypedNumberSchema } from '@dutyline/mobile/src/utils/typedNumbers';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { pairSimulatedUnit } from '../stand-ins/pairSimulatedUnit';
import { PANEL_STEP_MS } from './ClockControls';
import type { DevPhone } from './DevPhone';
import { PanelButton, PanelSection } from './PanelSection';

const SPEED_MPH = 75;

/** The south end of a 35-mile line within each jurisdiction. */
const START_BY_JURISDICTION = {
  IL: { lat: 39.5, lon: -89.2 },
  IN: { lat: 39.6, lon: -86.2 },
  MO: { lat: 38.2, lon: -92.5 },
  KY: { lat: 37.2, lon: -85 },
  TX: { lat: 31, lon: -98.5 },
  OR: { lat: 43.8, lon: -121 },
  ON: { lat: 43.5, lon: -80.5 },
};
type Jurisdiction = keyof typeof START_BY_JURISDICTION;

async function driveDistance(
  { simulation, services }: DevPhone,
  jurisdiction: Jurisdiction,
  miles: number,
): Promise<void> {
  const { truck, clock } = simulation;
  const start = START_BY_JURISDICTION[jurisdiction];
  if (!services.engineLink.store.getState().unit) await pairSimulatedUnit(services, simulation);

  // A whereQube reports whole kilometres. Starting on one keeps the recorded distance within half a mile.
  const odometer = Math.round(truck.store.getState().odometer * KILOMETERS_PER_MILE) / KILOMETERS_PER_MILE;
  truck.updateState({
    odometer,
    waypoints: [start, { ...start, lat: start.lat + 0.5 }],
    routeMiles: 0,
    isEngineOn: true,
    speedMph: 0,
  });
  await clock.advanceBy(MINUTE_MS, PANEL_STEP_MS);
  truck.setSpeed(SPEED_MPH);
  const targetOdometer = odometer + miles;
  while (targetOdometer - truck.store.getState().odometer > 1) await clock.advanceBy(PANEL_STEP_MS, PANEL_STEP_MS);
  truck.updateState({ speedMph: 0, odometer: targetOdometer });
  await clock.advanceBy(2 * MINUTE_MS, PANEL_STEP_MS);
  await services.sync.syncNow();
}

export function DistanceControls(phone: DevPhone): ReactNode {
  const [jurisdiction, setJurisdiction] = useState<Jurisdiction>('IL');
  const form = useSchemaForm({
    schema: z.object({ miles: buildTypedNumberSchema(z.number().min(1).max(2000)) }),
    defaultValues: { miles: '600' },
    onSubmit: ({ miles }) => driveDistance(phone, jurisdiction, miles),
  });

  return (
    <PanelSection
      title="Drive a distance in one jurisdiction"
      status={form.submission.error instanceof Error ? form.submission.error.message : undefined}
    >
      {(Object.keys(START_BY_JURISDICTION) as Jurisdiction[]).map((code) => (
        <PanelButton key={code} label={code} isOn={code === jurisdiction} onPress={() => setJurisdiction(code)} />
      ))}
      <FormTextField control={form.control} name="miles" label="Distance in miles" inputMode="decimal" />
      <PanelButton label="Drive it" onPress={form.submission.run} />
    </PanelSection>
  );
}
