import {
  CLOCK_BY_RULE,
  describeMalfunction,
  FULL_DATE,
  joinDetails,
  joinLines,
  MINUTE_MS,
  type ExpiringCredential,
  type Finding,
  type FindingEvidence,
  type FindingKind,
  type TextContext,
} from '@dutyline/core';
import { describeDrive } from '../log-edits/describeDrive';

type Evidence<Kind extends FindingKind> = FindingEvidence & { kind: Kind };

function describeMalfunctionEvidence(
  { faultCode, repairDueAt, noticeAt }: Evidence<'malfunction'>,
  { t, formatter }: TextContext,
): string {
  return joinDetails(
    describeMalfunction(t, faultCode),
    t('findings.repairBy', { time: formatter.formatDateTime(repairDueAt) }),
    noticeAt ? t('findings.noticeSent', { time: formatter.formatDateTime(noticeAt) }) : t('findings.noNotice'),
  );
}

function describeViolation(
  { rule, overMinutes, isAcknowledged, startedWhileStopped }: Evidence<'violation'>,
  { t, formatter }: TextContext,
): string {
  return joinDetails(
    t(`violations.rules.${CLOCK_BY_RULE[rule]}`),
    t('findings.over', { duration: formatter.formatDuration(overMinutes * MINUTE_MS) }),
    isAcknowledged && t('findings.acknowledged'),
    startedWhileStopped && t('violations.whileStopped'),
  );
}

export function describeCredential(
  { credential, date, hasExpired }: ExpiringCredential,
  { t, formatter }: TextContext,
): string {
  return joinDetails(
    t(`findings.credentials.${credential}`),
    t(hasExpired ? 'findings.expired' : 'findings.expires', { date: formatter.formatDate(date, FULL_DATE) }),
  );
}

export function describeEvidence({ evidence, at, date }: Finding, context: TextContext): string {
  const { t, formatter } = context;
  switch (evidence.kind) {
    case 'malfunction':
      return describeMalfunctionEvidence(evidence, context);
    case 'violation':
      return describeViolation(evidence, context);
    case 'expiring_credential':
      return describeCredential({ ...evidence, date }, context);
    case 'device_offline':
      return t(`findings.offline.${evidence.device}`, { time: formatter.formatDateTime(at) });
    case 'unassigned_driving':
      return describeDrive(formatter, evidence.drive);
    case 'odometer_gap':
      return t('findings.odometerGap', {
        miles: formatter.formatMiles(evidence.endOdometer - evidence.startOdometer),
        start: formatter.formatDateTime(evidence.startAt),
        end: formatter.formatDateTime(at),
        duration: formatter.formatDuration(evidence.loggedMinutes * MINUTE_MS),
      });
    case 'personal_conveyance':
      return joinDetails(
        evidence.miles !== null && formatter.formatMiles(evidence.miles),
        t(`findings.personal.${evidence.reason}`, { limit: formatter.formatMiles(evidence.maxMiles) }),
      );
    case 'yard_move':
      return joinDetails(formatter.formatTime(at), t('format.mph', { value: evidence.speedMph }));
    case 'document_mismatch':
      return joinLines(
        joinDetails(
          t(`documents.types.${evidence.document.type}`),
          evidence.document.at && formatter.formatTime(at),
          evidence.document.location?.name,
          evidence.document.note,
        ),
        joinDetails(t(`findings.mismatch.${evidence.reason}`), evidence.loggedLocation),
      );
    case 'missing_dvir':
      return t('inspection.missing', { fields: t(`dvir.types.${evidence.type}`) });
    case 'uncertified_log':
      return t('findings.awaitsSignature');
    case 'missing_field':
      return t('inspection.missing', {
        fields: evidence.fields
          .map((field) => t(field === 'location' ? 'status.location' : `equipment.${field}`))
          .join(', '),
      });
  }
}
