import { SIGNATURE_SIZE, type Defect, type Dvir, type DvirWithDefects } from '@dutyline/core';
import { joinDetails } from '../../utils/formatters';
import { markup, renderDocument, renderFacts, renderTable, type DocumentContext, type Fact } from '../pdf/html';

export function listDvirFacts(dvir: Dvir, { t, formatter, vehicles }: DocumentContext): Fact[] {
  const vehicle = vehicles.find(({ id }) => id === dvir.vehicleId);
  const facts: Fact[] = [
    [t(`dvir.types.${dvir.type}`), formatter.formatFullDateTime(dvir.signedAt)],
    [t('roles.driver'), dvir.driverName],
    [t('equipment.truck'), vehicle?.unitNumber ?? ''],
    [t('vehicles.vin'), vehicle?.vin ?? ''],
    [t('equipment.trailers'), dvir.trailerNumbers],
    [t('pairing.odometer'), dvir.odometer === null ? '' : formatter.formatMiles(dvir.odometer)],
  ];
  return facts.filter(([, value]) => value !== '');
}

export function listDefectSignatures(defect: Defect, { t, formatter }: DocumentContext): string[] {
  return (['certification', 'review'] as const).flatMap((kind) => {
    const signature = defect[kind];
    return signature
      ? joinDetails(
          t(`dvir.signatures.${kind}`, { name: signature.signerName }),
          formatter.formatFullDateTime(signature.signedAt),
          signature.note,
        )
      : [];
  });
}

export function buildDvirHtml(dvir: DvirWithDefects, context: DocumentContext): string {
  const {
    t,
    account: { company },
  } = context;
  const rows = dvir.items.map(({ part }) => {
    const defect = dvir.defects.find((candidate) => candidate.part === part);
    const cells = defect
      ? [
          joinDetails(defect.isUnsafe && t('dvir.unsafe'), t(`dvir.states.${defect.state}`)),
          [defect.note, ...listDefectSignatures(defect, context)].join(' — '),
        ]
      : [t('dvir.ok'), ''];
    return [t(`dvir.parts.${part}`), ...cells];
  });

  return renderDocument(markup`
    <h1>${t('dvir.reportTitle')}</h1>
    ${renderFacts([[t('company.name'), company.name], [t('company.dotNumber'), company.dotNumber], ...listDvirFacts(dvir, context)])}
    ${renderTable([t('dvir.part'), t('dvir.condition'), t('status.note')], rows)}
    <p>${t('dvir.signature')}: ${dvir.driverName}</p>
    <svg width="240" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
      <path d="${dvir.signature}" fill="none" stroke="currentColor" stroke-width="4" />
    </svg>`);
}
