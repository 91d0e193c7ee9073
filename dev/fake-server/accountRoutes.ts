import {
  authRoutes,
  canManage,
  createEldUsername,
  DAY_MS,
  deviceRoutes,
  inviteRoutes,
  NEW_DRIVER_SETTINGS,
  pickChangedFields,
  profileRoutes,
  RefusalError,
  sensorRoutes,
  toTimestamp,
  vehicleRoutes,
  type NewUser,
  type Role,
} from '@dutyline/core';
import { createUnsignedToken, type FakeRouter } from './FakeRouter';
import { getRow, listCompanyRows, type FakeStore } from './FakeStore';

function createUser(store: FakeStore, companyId: string, role: Role, newUser: NewUser): { token: string } {
  const id = crypto.randomUUID();
  const eldUsername = createEldUsername(
    newUser,
    listCompanyRows(store.users, companyId).map((user) => user.eldUsername),
  );
  store.users.set(id, {
    licenseNumber: null,
    licenseState: null,
    language: 'en',
    ...newUser,
    id,
    companyId,
    role,
    eldUsername,
    supportUsername: canManage(role) ? eldUsername : null,
    active: true,
    accessLevel: 'full',
    ...NEW_DRIVER_SETTINGS,
  });
  return { token: createUnsignedToken({ sub: id, companyId, role }) };
}

export function addAccountRoutes(router: FakeRouter, store: FakeStore): void {
  router.addRoute(authRoutes.register, ({ body }) => {
    const id = crypto.randomUUID();
    store.companies.set(id, {
      ...body.company,
      id,
      createdAt: toTimestamp(store.clock.now()),
      previousCycleRules: [],
      settingChanges: [],
      terminals: [],
      isTimezoneLocked: false,
      allowsPersonalConveyance: false,
      allowsYardMoves: false,
      requiredInspections: 'none',
      maxPersonalMiles: 50,
    });
    return createUser(store, id, body.user.role, body.user);
  });

  router.addRoute(authRoutes.login, ({ body }) => {
    const user = [...store.users.values()].find(
      ({ email, password }) => email === body.email && password === body.password,
    );
    if (!user) throw new RefusalError('invalid_credentials', 'email or password is incorrect');
    return { token: createUnsignedToken({ sub: user.id, companyId: user.companyId, role: user.role }) };
  });

  router.addRoute(profileRoutes.update, ({ claims, body }) => Object.assign(getRow(store.users, claims.sub), body));

  router.addRoute(inviteRoutes.create, ({ claims, body }) => {
    const id = crypto.randomUUID();
    const invite = {
      ...body,
      id,
      companyId: claims.companyId,
      code: id.slice(0, 8).toUpperCase(),
      expiresAt: toTimestamp(store.clock.now() + DAY_MS),
    };
    store.invitesByCode.set(invite.code, invite);
    return invite;
  });

  const getInvite = (code: string): { companyId: string; role: 'driver' | 'manager' } => {
    const invite = store.invitesByCode.get(code);
    if (!invite) throw new RefusalError('invalid_invite', 'code is unknown or used');
    return invite;
  };

  router.addRoute(authRoutes.previewInvite, ({ body }) => {
    const { companyId, role } = getInvite(body.code);
    return { role, companyName: getRow(store.companies, companyId).name };
  });

  router.addRoute(authRoutes.acceptInvite, ({ body }) => {
    const { companyId, role } = getInvite(body.code);
    store.invitesByCode.delete(body.code);
    return createUser(store, companyId, role, body);
  });

  router.addRoute(vehicleRoutes.create, ({ claims, body }) => {
    store.vehicles.set(body.id, { ...body, companyId: claims.companyId, deleted: false });
    return getRow(store.vehicles, body.id);
  });

  router.addRoute(deviceRoutes.pair, ({ claims: { companyId }, body }) => {
    store.devices.set(body.id, { ...body, companyId, lastSeenAt: null });
    return { id: body.id, token: createUnsignedToken({ sub: body.id, companyId, role: 'device' }) };
  });

  router.addRoute(sensorRoutes.setThresholds, ({ params: { id, kind }, body: { original, ...edited } }) => {
    const stored = store.sensorLimitsByDeviceId.get(id) ?? { deviceId: id, kind, minimum: null, maximum: null };
    store.sensorLimitsByDeviceId.set(id, { ...stored, ...pickChangedFields(original ?? stored, edited) });
    return {};
  });
}
