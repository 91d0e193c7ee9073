import { joinDetails, listDistinctTexts, type FilingProblem, type TextContext } from '@dutyline/core';
import { describeFuelTotals } from './lineText';

export function describeFilingProblem(
  problem: FilingProblem,
  context: TextContext,
  getTruckName: (vehicleId: string) => string,
): { title: string; detail: string } {
  const { t, formatter } = context;
  switch (problem.kind) {
    case 'unallocated': {
      const { vehicleId, miles, sharedGap } = problem.gap;
      const sharedText =
        sharedGap &&
        t('ifta.sharedGap', {
          firstDate: formatter.formatDate(sharedGap.firstDate),
          lastDate: formatter.formatDate(sharedGap.lastDate),
        });
      return {
        title: t('ifta.withoutGps', { miles: formatter.formatMiles(sharedGap?.miles ?? miles) }),
        detail: joinDetails(getTruckName(vehicleId), sharedText),
      };
    }
    case 'mpg':
      return {
        title: describeFuelTotals(problem.totals, context),
        detail: t(problem.totals.mpg === null ? 'ifta.noMpg' : 'ifta.implausibleMpg'),
      };
    case 'missingRates':
    case 'provisionalRates':
      return {
        title: t(`ifta.problems.${problem.kind}`),
        detail: joinDetails(
          listDistinctTexts(problem.lines.map(({ code }) => code)).join(', '),
          t('ifta.importFinalRates'),
        ),
      };
    case 'odometerJump':
      return {
        title: t('ifta.problems.odometerJump'),
        detail: joinDetails(
          getTruckName(problem.vehicleId),
          formatter.formatDate(problem.date),
          t('ifta.odometerJumpText'),
        ),
      };
    case 'estimatedMiles':
      return {
        title: t('ifta.problems.estimatedMiles'),
        detail: joinDetails(getTruckName(problem.vehicleId), formatter.formatMiles(problem.miles)),
      };
    default: {
      const { vehicleId, date, gallons, amount } = problem.receipt;
      return {
        title: t(`ifta.problems.${problem.kind}`),
        detail: joinDetails(
          getTruckName(vehicleId),
          formatter.formatDate(date),
          formatter.formatGallons(gallons),
          formatter.formatDollars(amount),
        ),
      };
    }
  }
}
