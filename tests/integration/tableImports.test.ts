import {
  authRoutes,
  iftaRoutes,
  inviteRoutes,
  receiptRoutes,
  snapshotRoute,
  tableImportRoutes,
  vehicleRoutes,
} from '@dutyline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { addVehicle, buildVin, pairDevice } from '../../dev/api/testAccounts';
import { encodeFile, importTable, previewTable } from '../support/importFiles';
import { postTwoStateQuarter } from '../support/positions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let manager, driver, vehicle;

beforeEach(async () => {
  ({ manager, driver, vehicle } = await server.createFleet());
});

const undoImport = ({ id }) => manager.send(tableImportRoutes.undo, { params: { id } });
const readFleet = () => manager.send(snapshotRoute, { query: {} });
const listSkipReasons = async (kind, text) =>
  (await previewTable(manager, kind, text)).skippedRows.map(({ reason }) => reason);

describe('fuel', () => {
  const PURCHASE = '2026-08-13,204,IL,100,400';
  const REFUND = '2026-08-15,204,IL,-100,-400';
  const buildFile = (...rows) => ['Date,Unit,State,Gallons,Amount', ...rows].join('\n');
  const importRows = (...rows) => importTable(manager, 'fuel', buildFile(...rows));
  const listReceipts = async () =>
    (await manager.send(receiptRoutes.listQuarter, { query: { quarter: '2026-Q3' } })).items;

  it("gives a row without a fuel type its truck's", async () => {
    await addVehicle(manager, { unitNumber: '7', fuelType: 'cng' });

    await importRows('2026-08-13,Truck 007,IL,100,300');

    expect(await listReceipts()).toMatchObject([{ fuelType: 'cng' }]);
  });

  it('warns of an absurd price per gallon', async () => {
    const { rows } = await previewTable(manager, 'fuel', buildFile('2026-08-13,204,IL,1200,400'));

    expect(rows).toMatchObject([{ warnings: ['implausible_price'] }]);
  });

  it('finds an archived truck', async () => {
    await manager.send(vehicleRoutes.delete, { params: vehicle });

    await importRows(PURCHASE);

    expect(await listReceipts()).toMatchObject([{ vehicleId: vehicle.id }]);
  });

  it('imports a deleted receipt again', async () => {
    await importRows(PURCHASE);
    await manager.send(receiptRoutes.delete, { params: (await listReceipts())[0] });

    await importRows(PURCHASE);

    expect(await listReceipts()).toHaveLength(1);
  });

  it('cancels a purchase with its refund in the same file', async () => {
    await importRows(PURCHASE, REFUND, '2026-08-15,204,IL,110,440');

    expect(await listReceipts()).toMatchObject([{ gallons: 110 }]);
  });

  it('applies the refund of a later file once, however often that file is imported', async () => {
    await importRows(PURCHASE, PURCHASE);

    await importRows(REFUND);
    await importRows(REFUND);

    expect(await listReceipts()).toHaveLength(1);
  });

  it('does not bring a refunded purchase back from an older file', async () => {
    await importRows(PURCHASE, REFUND);

    await importRows(PURCHASE);

    expect(await listReceipts()).toEqual([]);
  });

  it('reports a refund that matches no purchase', async () => {
    expect(await listSkipReasons('fuel', buildFile(REFUND))).toEqual(['unmatched_refund']);
  });

  it('is undone to the receipts from before the import', async () => {
    await importRows(PURCHASE);

    await undoImport(await importRows(REFUND, '2026-08-15,204,IL,110,440'));

    expect(await listReceipts()).toMatchObject([{ gallons: 100 }]);
  });

  it("keeps a filed return's receipts when it is undone", async () => {
    await postTwoStateQuarter(manager, vehicle.id);
    const tableImport = await importRows(PURCHASE);
    await manager.send(iftaRoutes.file, { body: { quarter: '2026-Q3' } });

    expect(await undoImport(tableImport)).toMatchObject({ keptCount: 1 });
  });

  it('is refused when another manager has imported the previewed rows', async () => {
    await importRows(PURCHASE);
    const body = {
      id: crypto.randomUUID(),
      kind: 'fuel',
      base64: encodeFile(buildFile(PURCHASE)),
      expectedRowCount: 1,
    };

    await expect(manager.send(tableImportRoutes.create, { body })).rejects.toMatchObject({ code: 'import_outdated' });
  });

  describe('in an unknown layout', () => {
    const TEXT = `When,Rig,Where,Pumped,Paid\n${PURCHASE}`;
    const columns = { 0: 'date', 1: 'unitNumber', 2: 'jurisdiction', 3: 'gallons', 4: 'amount' };

    it('asks for the fields', async () => {
      expect((await previewTable(manager, 'fuel', TEXT)).missingFields).toEqual([
        'date',
        'jurisdiction',
        'quantity',
        'amount',
      ]);
    });

    it('is read with the remembered mapping the next time', async () => {
      await importTable(manager, 'fuel', TEXT, { columns });

      const { rows } = await previewTable(manager, 'fuel', TEXT.replace(',100,', ',90,'));

      expect(rows).toMatchObject([{ fields: { gallons: 90 } }]);
    });

    it("is not read with another company's mapping", async () => {
      await importTable((await server.createFleet()).manager, 'fuel', TEXT, { columns });

      expect((await previewTable(manager, 'fuel', TEXT)).rows).toEqual([]);
    });
  });
});

describe('trucks', () => {
  const TEXT = `Vehicle Name,VIN,License Plate,Plate State,Fuel,Year,Make\nTruck 31,${buildVin('31')},p31,Texas,Gas,2021,Volvo`;
  const findTruck = async () => (await readFleet()).vehicles.find(({ unitNumber }) => unitNumber === '31');

  it("are read from another provider's headers", async () => {
    await importTable(manager, 'trucks', TEXT);

    expect(await findTruck()).toMatchObject({
      plate: 'P31',
      baseJurisdiction: 'TX',
      fuelType: 'gasoline',
      description: '2021 Volvo',
    });
  });

  it.each([
    ['already_exists', `204,${buildVin('204')},IL,`],
    ['number_in_use', `204,${buildVin('9')},IL,`],
    ['vin_in_use', `9,${buildVin('204')},IL,`],
    ['invalid_unit_number', `#REF!,${buildVin('9')},IL,`],
    ['invalid_vin', '9,123,IL,'],
    ['missing_jurisdiction', `9,${buildVin('9')},,`],
    ['inactive', `9,${buildVin('9')},IL,Sold`],
  ])('are skipped with the reason %s', async (reason, row) => {
    expect(await listSkipReasons('trucks', `Unit,VIN,State,Status\n${row}`)).toEqual([reason]);
  });

  it('are archived by an undo', async () => {
    await undoImport(await importTable(manager, 'trucks', TEXT));

    expect(await findTruck()).toMatchObject({ deleted: true });
  });

  it('stay through an undo once they have a device', async () => {
    const tableImport = await importTable(manager, 'trucks', TEXT);
    await pairDevice(manager, (await findTruck()).id, { type: 'eld', serial: 'E31' });

    await undoImport(tableImport);

    expect(await findTruck()).toMatchObject({ deleted: false });
  });

  it('can be imported from a corrected file after an undo', async () => {
    await undoImport(await importTable(manager, 'trucks', TEXT));

    await importTable(manager, 'trucks', TEXT.replace('p31', 'p32'));

    expect(await findTruck()).toMatchObject({ deleted: false, plate: 'P32' });
  });
});

describe('trailers', () => {
  it.each([
    ['a single column below a title', 'Our fleet\nTrailer\nt1\nT2\nT2'],
    ['a list that also has trucks', 'Unit #,Type\nT1,Dry van\n204,Tractor\nT2,Trailer'],
  ])('are read from %s', async (_name, text) => {
    await importTable(manager, 'trailers', text);

    expect((await readFleet()).trailers).toMatchObject([{ unitNumber: 'T1' }, { unitNumber: 'T2' }]);
  });
});

describe('drivers', () => {
  let email, text;
  const listInvites = async () => (await manager.send(inviteRoutes.list, {})).invites;

  beforeEach(() => {
    email = `${crypto.randomUUID()}@example.com`;
    text = `Name,E-mail,CDL #,CDL State,Language\n"de la Cruz, José",${email},k123-456,tx,Spanish`;
  });

  it('get their code by e-mail, in their language', async () => {
    await importTable(manager, 'drivers', text);

    await server.runJobs();

    const [{ code }] = await listInvites();
    expect(server.listMail(email)).toMatchObject([
      { subject: expect.stringContaining('Únete'), text: expect.stringContaining(code) },
    ]);
  });

  it('find their details behind the code', async () => {
    await importTable(manager, 'drivers', text);

    const { invitee } = await manager.send(authRoutes.previewInvite, { body: (await listInvites())[0] });

    expect(invitee).toMatchObject({
      firstName: 'José',
      lastName: 'de la Cruz',
      email,
      licenseNumber: 'K123456',
      licenseState: 'TX',
    });
  });

  it('are invited once', async () => {
    await importTable(manager, 'drivers', text);

    expect(await listSkipReasons('drivers', text)).toEqual(['already_invited']);
  });

  it('are not invited when they have joined', async () => {
    expect(await listSkipReasons('drivers', text.replace('k123-456', driver.user.licenseNumber))).toEqual([
      'already_invited',
    ]);
  });

  it('are skipped when a name is not UTF-8', async () => {
    expect(await listSkipReasons('drivers', Buffer.from(text, 'latin1'))).toEqual(['not_utf8']);
  });

  it('lose their invites through an undo', async () => {
    await undoImport(await importTable(manager, 'drivers', text));

    expect(await listInvites()).toEqual([]);
  });
});
