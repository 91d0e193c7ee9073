import { getGridX, parseTimeRange, type SensorKind, type SensorRecord } from '@dutyline/core';

export interface SensorChartGeometry {
  linePath: string;
  limitsPath: string;
  lowValue: number;
  highValue: number;
}

const VERTICAL_MARGIN = 8;

/** The line breaks at each gap. It shows the limits that the readings passed, and `presentLimits`. */
export function buildSensorChart(
  record: SensorRecord,
  kind: SensorKind,
  presentLimits: number[],
  width: number,
  height: number,
): SensorChartGeometry {
  const { readings, gaps, excursions } = record;
  const isDoor = kind === 'door';
  const limits = isDoor ? [] : [...new Set([...presentLimits, ...excursions.map(({ threshold }) => threshold)])];
  const values = isDoor ? [0, 1] : [...readings.map(({ value }) => value), ...limits];
  const lowValue = Math.min(...values);
  const highValue = Math.max(...values);
  const getY = (value: number): string => {
    const fraction = highValue === lowValue ? 0.5 : (highValue - value) / (highValue - lowValue);
    return (VERTICAL_MARGIN + (height - 2 * VERTICAL_MARGIN) * fraction).toFixed(1);
  };
  const commands = readings.map(({ at, value }, index) => {
    const x = getGridX(parseTimeRange(record), width, Date.parse(at)).toFixed(1);
    const previous = readings[index - 1];
    const startsLine = !previous || gaps.some((gap) => gap.startAt >= previous.at && gap.endAt <= at);
    if (startsLine) return `M${x} ${getY(value)}h0`;
    return isDoor ? `H${x}V${getY(value)}` : `L${x} ${getY(value)}`;
  });
  return {
    linePath: commands.join(''),
    limitsPath: limits.map((limit) => `M0 ${getY(limit)}H${width}`).join(''),
    lowValue,
    highValue,
  };
}
