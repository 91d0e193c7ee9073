import { HOUR_MS, type Account } from '@dutyline/core';
import { sendRequest } from '@dutyline/mobile/src/api/sendRequest';
import { changeEquipment, changeStatus } from '@dutyline/mobile/src/lib/duty-tracking/driverActions';
import type { ReactNode } from 'react';
import { devRoutes } from '../devRoutes';
import { PANEL_STEP_MS } from './ClockControls';
import type { DevPhone } from './DevPhone';
import { PanelButton, PanelSection } from './PanelSection';

export function OfficeControls({ simulation: { clock, truck }, services }: DevPhone): ReactNode {
  const getDriverAccount = (): Account => {
    const { account } = services.session.store.getState();
    if (!account || account.user.role === 'manager') throw new Error('Sign in as a driver first.');
    return account;
  };
  const sendOfficeMessage = (kind: 'text' | 'load', text: string): Promise<unknown> =>
    sendRequest(services.adapters.httpClient, devRoutes.sendOfficeMessage, {
      body: { driverId: getDriverAccount().user.id, kind, text },
    });
  const waitAtDock = async (): Promise<void> => {
    const account = getDriverAccount();
    const coordinates = truck.getPosition();
    await changeStatus(services, account, { status: 'ON', note: 'Unloading', coordinates, manualLocation: '' });
    const vehicleId = services.dutyTracker.getState().equipment.vehicle?.id ?? null;
    await changeEquipment(services, account, { vehicleId, shippingDocument: 'BOL 7001' });
    await clock.advanceBy(4 * HOUR_MS, PANEL_STEP_MS);
    await services.sync.syncNow();
  };

  return (
    <PanelSection title="Office">
      <PanelButton label="Get a message" onPress={() => sendOfficeMessage('text', 'Use door 14.')} />
      <PanelButton label="Get a load" onPress={() => sendOfficeMessage('load', 'Joliet, IL to Memphis, TN')} />
      <PanelButton label="Unload BOL 7001 for 4 h" onPress={waitAtDock} />
    </PanelSection>
  );
}
