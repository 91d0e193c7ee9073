import { groupBy } from '../collections';
import { buildDvirHeader, listDefectNotes } from '../dvir';
import { joinDetails } from '../formatting';
import {
  SIGNATURE_SIZE,
  TRAILER_PARTS,
  type Defect,
  type DefectSignature,
  type Dvir,
  type DvirHeader,
  type DvirPart,
  type DvirWithDefects,
} from '../schemas';
import {
  markup,
  renderDocument,
  renderLabeledValues,
  renderTable,
  type DocumentContext,
  type LabeledValue,
  type Markup,
  type TextContext,
} from './html';

/** A report that version 1.0 stored on this phone has no header until the server's copy arrives. */
function getHeader(dvir: Dvir, { account, vehicles }: DocumentContext): DvirHeader {
  return dvir.header ?? buildDvirHeader(account.company, { vehicles, trailers: [] }, dvir, () => '');
}

export function listDvirValues(dvir: Dvir, context: DocumentContext): LabeledValue[] {
  const { t, formatter } = context;
  const { unitNumber, vin } = getHeader(dvir, context);
  const labeledValues: LabeledValue[] = [
    [t(`dvir.types.${dvir.type}`), formatter.formatFullDateTime(dvir.signedAt)],
    [t('roles.driver'), dvir.driverName],
    [t('equipment.truck'), unitNumber],
    [t('vehicles.vin'), vin],
    [t('equipment.trailers'), dvir.trailerNumbers],
    [t('pairing.odometer'), dvir.odometer === null ? '' : formatter.formatMiles(dvir.odometer)],
  ];
  return labeledValues.filter(([, value]) => value !== '');
}

export function listDefectSignatures(defect: Defect, { t, formatter }: TextContext): string[] {
  const describeSignature = (
    kind: 'certification' | 'review',
    { signerName, signedAt, note, repairedBy }: DefectSignature,
  ): string =>
    joinDetails(
      t(`dvir.signatures.${kind}`, { name: signerName }),
      formatter.formatFullDateTime(signedAt),
      repairedBy && t('dvir.repairedBy', { name: repairedBy }),
      note,
    );
  const { earlierCertifications, certification, review } = defect;
  const lines = earlierCertifications.map((signature) => describeSignature('certification', signature));
  if (certification) lines.push(describeSignature('certification', certification));
  else if (lines.length > 0) lines.push(t('dvir.reopened'));
  if (review) lines.push(describeSignature('review', review));
  return lines;
}

function renderParts(title: string, parts: DvirPart[], defects: Defect[], context: DocumentContext): Markup {
  const { t } = context;
  const rows = [...new Set([...parts, ...defects.map(({ part }) => part)])].flatMap((part) => {
    const partName = t(`dvir.parts.${part}`);
    const partDefects = defects.filter((defect) => defect.part === part);
    if (partDefects.length === 0) return [[partName, t('dvir.ok'), '']];
    return partDefects.map((defect) => [
      partName,
      joinDetails(defect.isUnsafe && t('dvir.unsafe'), t(`dvir.states.${defect.state}`)),
      [...listDefectNotes(defect), ...listDefectSignatures(defect, context)].join(' — '),
    ]);
  });
  return markup`<h2>${title}</h2>${renderTable([t('dvir.part'), t('dvir.condition'), t('status.note')], rows)}`;
}

export function renderDvirPage(dvir: DvirWithDefects, context: DocumentContext): Markup {
  const { t } = context;
  const { carrierName, dotNumber, unitNumber, trailers } = getHeader(dvir, context);
  const defectsByTrailer = groupBy(dvir.defects, (defect) =>
    trailers.find(({ id, unitNumber: number }) => id === defect.vehicleId || number === defect.trailerNumber),
  );
  const truckParts = dvir.items
    .map(({ part }) => part)
    .filter((part) => part !== 'trailerBody' || trailers.length === 0);
  const tables = [
    renderParts(t('vehicles.truck', { unitNumber }), truckParts, defectsByTrailer.get(undefined) ?? [], context),
    ...trailers.map((trailer) =>
      renderParts(
        t('equipment.trailer', { trailerNumbers: trailer.unitNumber }),
        TRAILER_PARTS,
        defectsByTrailer.get(trailer) ?? [],
        context,
      ),
    ),
  ];
  return markup`
    <h1>${t('dvir.reportTitle')}</h1>
    ${renderLabeledValues([[t('company.name'), carrierName], [t('company.dotNumber'), dotNumber], ...listDvirValues(dvir, context)])}
    ${tables}
    <p>${t('dvir.signature')}: ${dvir.driverName}</p>
    <svg width="240" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
      <path d="${dvir.signature}" fill="none" stroke="currentColor" stroke-width="4" />
    </svg>`;
}

export function buildDvirHtml(dvir: DvirWithDefects, context: DocumentContext): string {
  return renderDocument(renderDvirPage(dvir, context));
}
