import type { IftaRate, IftaReturn, MileageAdjustment } from '@dutyline/core';

export interface IftaRateTable extends IftaRate {
  companyId: string;
}

export interface MileageAdjustmentTable extends MileageAdjustment {
  companyId: string;
}

export interface IftaFilingTable {
  companyId: string;
  quarter: string;
  filedAt: string;
  filedReturn: IftaReturn;
}
